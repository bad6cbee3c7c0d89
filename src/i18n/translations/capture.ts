const en = {
  torch: 'Torch',
  zoom: 'Zoom {{factor}}×',
  aimHint: 'Hold the barcode or QR code in the frame',
  troubleHint:
    'Nothing yet? Smooth the receipt, move back a little and zoom in, or take a photo.',
  nextReceiptHint: 'Hold the next receipt in the frame',
  savedCount_one: '{{count}} receipt saved · {{amount}}',
  savedCount_other: '{{count}} receipts saved · {{amount}}',
  chooseCode: 'Which code is for the till?',
  unsupportedCode: {
    title: 'This code can’t be stored',
    message: 'Take a photo of the receipt instead, and show that at the till.',
  },
  permissionDenied: {
    title: 'No access to the camera',
    message:
      'Allow camera access in your phone’s settings to scan and photograph receipts.',
  },
  noCamera: {
    title: 'No camera found',
    message: 'This device has no camera that Bonparat can use.',
  },
  cameraError: {
    title: 'The camera stopped working',
    message: 'Another app may be using it. Close that app and try again.',
  },
  photo: {
    hint: 'Get the whole receipt in the picture',
    take: 'Take photo',
    pick: 'Choose from library',
    failed: 'That photo couldn’t be opened. Please try again.',
  },
  crop: {
    title: 'Crop photo',
    privacy:
      'The photo is sent to our server for reading and is not kept there.',
    localOnly: 'The photo stays on your phone unless you ask to have it read.',
    shapes: {whole: 'Whole', short: 'Short', medium: 'Medium', long: 'Long'},
    rotate: 'Rotate',
    confirm: 'Use photo',
    saveFailed:
      'The photo couldn’t be saved. Free up some storage and try again.',
  },
  recognition: {
    title: 'Reading your receipt…',
    message: 'This usually takes a few seconds.',
  },
};

const de: typeof en = {
  torch: 'Taschenlampe',
  zoom: 'Zoom {{factor}}×',
  aimHint: 'Halte den Barcode oder QR-Code in den Rahmen',
  troubleHint:
    'Klappt nicht? Streich den Bon glatt, geh etwas weiter weg und zoome – oder mach ein Foto.',
  nextReceiptHint: 'Halte den nächsten Bon in den Rahmen',
  savedCount_one: '{{count}} Bon gespeichert · {{amount}}',
  savedCount_other: '{{count}} Bons gespeichert · {{amount}}',
  chooseCode: 'Welcher Code ist für die Kasse?',
  unsupportedCode: {
    title: 'Dieser Code lässt sich nicht speichern',
    message: 'Fotografiere den Bon stattdessen und zeig das Foto an der Kasse.',
  },
  permissionDenied: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Erlaube den Kamerazugriff in den Einstellungen deines Handys, um Bons zu scannen und zu fotografieren.',
  },
  noCamera: {
    title: 'Keine Kamera gefunden',
    message: 'Dieses Gerät hat keine Kamera, die Bonparat nutzen kann.',
  },
  cameraError: {
    title: 'Die Kamera reagiert nicht',
    message:
      'Vielleicht wird sie gerade von einer anderen App genutzt. Schließe diese und versuch es noch einmal.',
  },
  photo: {
    hint: 'Nimm den ganzen Bon ins Bild',
    take: 'Foto aufnehmen',
    pick: 'Aus Galerie wählen',
    failed: 'Das Foto ließ sich nicht öffnen. Versuch es bitte noch einmal.',
  },
  crop: {
    title: 'Foto zuschneiden',
    privacy:
      'Das Foto wird zum Auslesen an unseren Server gesendet und dort nicht gespeichert.',
    localOnly:
      'Das Foto bleibt auf deinem Handy, solange du es nicht auslesen lässt.',
    shapes: {whole: 'Ganz', short: 'Kurz', medium: 'Mittel', long: 'Lang'},
    rotate: 'Drehen',
    confirm: 'Foto verwenden',
    saveFailed:
      'Das Foto ließ sich nicht speichern. Gib Speicherplatz frei und versuch es noch einmal.',
  },
  recognition: {
    title: 'Dein Bon wird ausgelesen …',
    message: 'Das dauert meist nur ein paar Sekunden.',
  },
};

export const capture = {en, de};
