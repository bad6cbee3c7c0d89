const en = {
  title: 'Directions',
  label: 'Map with the location of the store',
  routeLabel: 'Map with the route to the store',
  show: 'Show map',
  north: 'N',
  schematic: 'Simplified view',
  credit: '© OpenStreetMap contributors',
  navigate: 'Navigate',
  addLocation: 'Add location',
  changeLocation: 'Change location',
  openInMapsApp: 'Open in maps app',
  noMapsApp: 'No maps app could be opened. Install one and try again.',
  travelMode: 'Travel mode',
  modes: {walking: 'Walk', cycling: 'Bike', driving: 'Car'},
  hours: '{{hours}}\u00a0h',
  minutes: '{{minutes}}\u00a0min',
  locating: 'Finding your position…',
  routing: 'Finding the route…',
  resolving: 'Looking up the address…',
  noLocation: {
    title: 'No location yet',
    message: 'Add where this store is, and Bonparat shows you the way there.',
  },
  match: {
    title: 'Is this the right place?',
    message: 'Closest match for the address: {{place}}',
    confirm: 'Yes, save',
    change: 'Change',
  },
  positionFailures: {
    denied: {
      title: 'No start point',
      message:
        'Allow location access to see the route from where you are, or use your maps app.',
    },
    unavailable: {
      title: 'Location not found',
      message: 'Check that location is turned on, or use your maps app.',
    },
    cancelled: {
      title: 'No start point',
      message: 'The route needs your position.',
    },
  },
  routeFailures: {
    notFound: {
      title: 'No route found',
      message: 'Try another travel mode, or use your maps app.',
    },
    offline: {
      title: 'You’re offline',
      message: 'The route needs an internet connection.',
    },
    notConfigured: {
      title: 'Routes aren’t available',
      message: 'This version has no route planner. Use your maps app.',
    },
    unavailable: {
      title: 'Couldn’t load the route',
      message: 'Try again in a moment, or use your maps app.',
    },
    cancelled: {
      title: 'Route cancelled',
      message: 'Try again, or use your maps app.',
    },
  },
  addressFailures: {
    notFound: {
      title: 'Address not found',
      message: 'Check the address, or let your maps app look for it.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Looking up the address needs an internet connection.',
    },
    notConfigured: {
      title: 'Search isn’t available',
      message: 'This version can’t look up addresses. Use your maps app.',
    },
    unavailable: {
      title: 'Couldn’t look up the address',
      message: 'Try again in a moment, or use your maps app.',
    },
    cancelled: {
      title: 'Search cancelled',
      message: 'Try again, or use your maps app.',
    },
  },
};

const de: typeof en = {
  title: 'Weg zum Markt',
  label: 'Karte mit dem Standort des Markts',
  routeLabel: 'Karte mit der Route zum Markt',
  show: 'Karte anzeigen',
  north: 'N',
  schematic: 'Vereinfachte Ansicht',
  credit: '© OpenStreetMap-Mitwirkende',
  navigate: 'Route',
  addLocation: 'Standort angeben',
  changeLocation: 'Standort ändern',
  openInMapsApp: 'In Karten-App öffnen',
  noMapsApp:
    'Es ließ sich keine Karten-App öffnen. Installiere eine und versuch es noch einmal.',
  travelMode: 'Verkehrsmittel',
  modes: {walking: 'Zu Fuß', cycling: 'Rad', driving: 'Auto'},
  hours: '{{hours}}\u00a0Std.',
  minutes: '{{minutes}}\u00a0Min.',
  locating: 'Dein Standort wird ermittelt …',
  routing: 'Route wird berechnet …',
  resolving: 'Adresse wird gesucht …',
  noLocation: {
    title: 'Noch kein Standort',
    message: 'Gib an, wo dieser Markt ist, und Bonparat zeigt dir den Weg.',
  },
  match: {
    title: 'Ist das der richtige Ort?',
    message: 'Bester Treffer für die Adresse: {{place}}',
    confirm: 'Ja, speichern',
    change: 'Ändern',
  },
  positionFailures: {
    denied: {
      title: 'Kein Startpunkt',
      message:
        'Erlaube den Standortzugriff, um die Route zu sehen, oder nutze deine Karten-App.',
    },
    unavailable: {
      title: 'Standort nicht gefunden',
      message:
        'Prüfe, ob die Ortung eingeschaltet ist, oder nutze deine Karten-App.',
    },
    cancelled: {
      title: 'Kein Startpunkt',
      message: 'Für die Route fehlt dein Standort.',
    },
  },
  routeFailures: {
    notFound: {
      title: 'Keine Route gefunden',
      message: 'Wähle ein anderes Verkehrsmittel oder nutze deine Karten-App.',
    },
    offline: {
      title: 'Du bist offline',
      message: 'Für die Route brauchst du Internet.',
    },
    notConfigured: {
      title: 'Routen nicht verfügbar',
      message: 'Diese Version hat keinen Routenplaner. Nutze deine Karten-App.',
    },
    unavailable: {
      title: 'Route nicht geladen',
      message: 'Versuch es gleich noch einmal oder nutze deine Karten-App.',
    },
    cancelled: {
      title: 'Route abgebrochen',
      message: 'Versuch es noch einmal oder nutze deine Karten-App.',
    },
  },
  addressFailures: {
    notFound: {
      title: 'Adresse nicht gefunden',
      message: 'Prüfe die Adresse oder lass deine Karten-App danach suchen.',
    },
    offline: {
      title: 'Du bist offline',
      message: 'Für die Suche nach der Adresse brauchst du Internet.',
    },
    notConfigured: {
      title: 'Suche nicht verfügbar',
      message:
        'Diese Version kann keine Adressen suchen. Nutze deine Karten-App.',
    },
    unavailable: {
      title: 'Suche nicht erreichbar',
      message: 'Versuch es gleich noch einmal oder nutze deine Karten-App.',
    },
    cancelled: {
      title: 'Suche abgebrochen',
      message: 'Versuch es noch einmal oder nutze deine Karten-App.',
    },
  },
};

export const map = {en, de};
