const en = {
  title: 'About Bonparat',
  version: 'Version {{version}}',
  summary:
    'Your receipts are stored on your phone. There is no account and no advertising.',
  privacyTitle: 'What leaves your phone',
  privacy: {
    recognition: {
      title: 'When a photo is recognized',
      message:
        'The cropped photo goes to the Bonparat server, which reads it and doesn’t keep it.',
    },
    places: {
      title: 'When you look up a store or a route',
      message:
        'Your search text or the store’s location goes to the Bonparat server, with your position if you allow it. The server keeps none of it.',
    },
    scanner: {
      title: 'When you scan a code',
      message:
        'Google’s ML Kit reads it on your phone. Google says it receives no images, but does receive device and app details, an installation ID, and usage and performance figures.',
    },
    map: {
      title: 'When a map is shown',
      message:
        'The visible area is loaded from Google Maps on Android and from Apple Maps on iPhone. Google says it collects device details, your IP address, a pseudonymous ID, crash reports and how the map is moved.',
    },
    mapsApp: {
      title: 'When you open your maps app',
      message: 'That app is given the store’s location or address.',
    },
    backup: {
      title: 'When your phone makes a backup',
      message:
        'Your iCloud or Google backup includes your receipts, stores and settings. Photos are included only on iPhone.',
    },
  },
  links: {
    mlKit: 'ML Kit privacy',
    googleMaps: 'Google Maps data use',
    openStreetMap: 'OpenStreetMap license',
  },
  linkFailed: 'The link couldn’t be opened. Is a browser installed?',
  creditsTitle: 'Credits',
  credits: {
    places: 'Places and streets',
    routing: 'Routes',
    recognition: 'Receipt recognition',
    codes: 'Barcodes',
    charts: 'Charts',
    typeface: 'Typeface',
    icons: 'Icons',
    framework: 'Built with',
  },
  openStreetMapCredit: '© OpenStreetMap contributors (ODbL)',
};

const de: typeof en = {
  title: 'Über Bonparat',
  version: 'Version {{version}}',
  summary:
    'Deine Bons sind auf deinem Handy gespeichert. Es gibt kein Konto und keine Werbung.',
  privacyTitle: 'Was dein Handy verlässt',
  privacy: {
    recognition: {
      title: 'Wenn ein Foto ausgelesen wird',
      message:
        'Das zugeschnittene Foto geht an den Bonparat-Server. Er liest es aus und speichert es nicht.',
    },
    places: {
      title: 'Wenn du einen Markt oder Weg suchst',
      message:
        'Dein Suchtext oder der Ort des Markts geht an den Bonparat-Server, mit deinem Standort, wenn du es erlaubst. Der Server speichert nichts davon.',
    },
    scanner: {
      title: 'Wenn du einen Code scannst',
      message:
        'Googles ML Kit liest ihn auf deinem Handy. Google erhält nach eigenen Angaben keine Bilder, aber Geräte- und App-Daten, eine Installations-ID sowie Nutzungs- und Leistungswerte.',
    },
    map: {
      title: 'Wenn eine Karte angezeigt wird',
      message:
        'Der Ausschnitt wird unter Android von Google Maps und auf dem iPhone von Apple Karten geladen. Google erhebt nach eigenen Angaben Gerätedaten, deine IP-Adresse, eine pseudonyme ID, Absturzberichte und Bewegungen der Karte.',
    },
    mapsApp: {
      title: 'Wenn du deine Karten-App öffnest',
      message: 'Diese App erhält den Ort oder die Adresse des Markts.',
    },
    backup: {
      title: 'Wenn dein Handy ein Backup macht',
      message:
        'Dein iCloud- oder Google-Backup enthält deine Bons, Märkte und Einstellungen. Fotos sind nur auf dem iPhone dabei.',
    },
  },
  links: {
    mlKit: 'Datenschutz bei ML Kit',
    googleMaps: 'Daten bei Google Maps',
    openStreetMap: 'OpenStreetMap-Lizenz',
  },
  linkFailed: 'Der Link ließ sich nicht öffnen. Ist ein Browser installiert?',
  creditsTitle: 'Mit Dank an',
  credits: {
    places: 'Orte und Straßen',
    routing: 'Routen',
    recognition: 'Bon-Erkennung',
    codes: 'Barcodes',
    charts: 'Diagramme',
    typeface: 'Schrift',
    icons: 'Symbole',
    framework: 'Entwickelt mit',
  },
  openStreetMapCredit: '© OpenStreetMap-Mitwirkende (ODbL)',
};

export const about = {en, de};
