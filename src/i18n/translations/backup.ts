const en = {
  exportTitle: 'Export data',
  importTitle: 'Import data',
  storeCount_one: '{{count}} store',
  storeCount_other: '{{count}} stores',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  facts: {
    openReceipts: 'Open receipts',
    redeemedReceipts: 'Redeemed receipts',
    stores: 'Stores',
    photos: 'Photos',
  },
  export: {
    heading: 'Your wallet in one file',
    message:
      'Keep your receipts, stores and settings as a backup, or take them to a new phone.',
    photoHint:
      'Includes the photos of open receipts and those still to be recognized. Photos of redeemed receipts are left out.',
    privacyHint:
      'The file isn’t encrypted. Anyone who has it can redeem your open receipts.',
    save: 'Save file',
    preparing: 'Preparing your file',
    saved: 'File saved',
    savedMessage: 'It holds {{receipts}} and {{photos}}.',
    missingPhotos_one:
      '{{count}} photo is left out because it couldn’t be read on this phone.',
    missingPhotos_other:
      '{{count}} photos are left out because they couldn’t be read on this phone.',
    excessPhotos_one:
      '{{count}} photo is left out to keep the file under {{megabytes}} MB.',
    excessPhotos_other:
      '{{count}} photos are left out to keep the file under {{megabytes}} MB.',
    failed: 'The file couldn’t be saved',
    failedMessage: 'Free up some storage or choose another folder.',
  },
  import: {
    heading: 'Bring your receipts back',
    message:
      'Choose a Bonparat export of up to {{megabytes}} MB. You’ll see what’s in it before anything changes.',
    mergeHint:
      'Nothing is deleted or added twice. If a receipt is already here, the version that was changed last is kept.',
    chooseFile: 'Choose file',
    reading: 'Reading the file',
    importing: 'Importing',
    ready: 'Ready to import',
    nothingNew: 'Nothing new to import',
    exportedAt: 'Exported on {{date}}',
    counts: {
      newReceipts: 'New receipts',
      updatedReceipts: 'Updated receipts',
      unchangedReceipts: 'Receipts already here',
      newStores: 'New stores',
      newPhotos: 'New photos',
    },
    settingsIncluded: 'The settings in the file will be applied too.',
    settingsKept: 'Your settings stay as they are.',
    confirm: 'Import',
    done: 'Import complete',
    unsaved: 'Imported, but not saved yet',
    unsavedMessage: 'Keep the file until your changes are saved.',
    remindersDenied:
      'Reminders are off because Bonparat isn’t allowed to send notifications.',
    failed: 'Nothing was imported',
    errors: {
      readFailed:
        'The file couldn’t be read. If it’s in a cloud folder, download it first.',
      fileTooLarge:
        'The file is larger than {{megabytes}} MB, the limit for an import.',
      invalidJson:
        'The file is incomplete, or it isn’t a JSON file in UTF-8. Export it again.',
      unknownFormat: 'This file isn’t a Bonparat export.',
      newerVersion:
        'This file is from a newer version of Bonparat. Update the app first.',
      invalidSection:
        'The “{{section}}” part of the file is missing or damaged. Export it again.',
      storageLimitExceeded:
        'Your wallet has no room for this many receipts. Delete some old ones, here or before exporting.',
      photoWriteFailed:
        'The photos couldn’t be saved. Free up some storage and try again.',
    },
  },
  skipped: {
    title_one: '{{count}} entry can’t be imported',
    title_other: '{{count}} entries can’t be imported',
    showMore: 'Show more',
    sections: {
      receipts: 'Receipt {{number}}',
      stores: 'Store {{number}}',
      pendingPhotos: 'Photo to recognize {{number}}',
      photos: 'Photo {{number}}',
      reminderSettings: 'Reminders',
      appSettings: 'Settings',
    },
    causes: {
      invalidEntry: 'Its data is missing or damaged.',
      missingField: '“{{field}}” is missing.',
      invalidField: '“{{field}}” can’t be {{value}}.',
      conflictingField: '“{{field}}” contradicts the other details.',
      duplicateId: 'It appears more than once in the file.',
    },
  },
};

const de: typeof en = {
  exportTitle: 'Daten exportieren',
  importTitle: 'Daten importieren',
  storeCount_one: '{{count}} Markt',
  storeCount_other: '{{count}} Märkte',
  photoCount_one: '{{count}} Foto',
  photoCount_other: '{{count}} Fotos',
  facts: {
    openReceipts: 'Offene Bons',
    redeemedReceipts: 'Eingelöste Bons',
    stores: 'Märkte',
    photos: 'Fotos',
  },
  export: {
    heading: 'Alles in einer Datei',
    message:
      'Sichere deine Bons, Märkte und Einstellungen oder nimm sie mit aufs neue Handy.',
    photoHint:
      'Enthält die Fotos offener Bons und die Fotos zum Auslesen. Fotos eingelöster Bons sind nicht dabei.',
    privacyHint:
      'Die Datei ist nicht verschlüsselt. Wer sie hat, kann deine offenen Bons einlösen.',
    save: 'Datei speichern',
    preparing: 'Deine Datei wird erstellt',
    saved: 'Datei gespeichert',
    savedMessage: 'Sie enthält {{receipts}} und {{photos}}.',
    missingPhotos_one:
      '{{count}} Foto fehlt, weil es auf diesem Handy nicht lesbar war.',
    missingPhotos_other:
      '{{count}} Fotos fehlen, weil sie auf diesem Handy nicht lesbar waren.',
    excessPhotos_one:
      '{{count}} Foto fehlt, damit die Datei unter {{megabytes}} MB bleibt.',
    excessPhotos_other:
      '{{count}} Fotos fehlen, damit die Datei unter {{megabytes}} MB bleibt.',
    failed: 'Die Datei wurde nicht gespeichert',
    failedMessage: 'Gib Speicherplatz frei oder wähle einen anderen Ordner.',
  },
  import: {
    heading: 'Hol deine Bons zurück',
    message:
      'Wähle einen Bonparat-Export mit bis zu {{megabytes}} MB. Du siehst den Inhalt, bevor sich etwas ändert.',
    mergeHint:
      'Nichts wird gelöscht oder doppelt angelegt. Gibt es einen Bon schon, bleibt die zuletzt geänderte Fassung.',
    chooseFile: 'Datei auswählen',
    reading: 'Die Datei wird gelesen',
    importing: 'Import läuft',
    ready: 'Bereit zum Import',
    nothingNew: 'Nichts Neues dabei',
    exportedAt: 'Exportiert am {{date}}',
    counts: {
      newReceipts: 'Neue Bons',
      updatedReceipts: 'Aktualisierte Bons',
      unchangedReceipts: 'Schon vorhandene Bons',
      newStores: 'Neue Märkte',
      newPhotos: 'Neue Fotos',
    },
    settingsIncluded: 'Die Einstellungen aus der Datei werden übernommen.',
    settingsKept: 'Deine Einstellungen bleiben, wie sie sind.',
    confirm: 'Importieren',
    done: 'Import abgeschlossen',
    unsaved: 'Importiert, aber noch nicht gespeichert',
    unsavedMessage: 'Heb die Datei auf, bis deine Änderungen gespeichert sind.',
    remindersDenied:
      'Die Erinnerungen sind aus, weil Bonparat keine Mitteilungen senden darf.',
    failed: 'Es wurde nichts importiert',
    errors: {
      readFailed:
        'Die Datei konnte nicht gelesen werden. Liegt sie in einer Cloud, lade sie zuerst herunter.',
      fileTooLarge:
        'Die Datei ist größer als {{megabytes}} MB. Mehr lässt sich nicht importieren.',
      invalidJson:
        'Die Datei ist unvollständig oder keine JSON-Datei in UTF-8. Exportiere sie noch einmal.',
      unknownFormat: 'Diese Datei ist kein Bonparat-Export.',
      newerVersion:
        'Diese Datei stammt aus einer neueren Version von Bonparat. Aktualisiere zuerst die App.',
      invalidSection:
        'Der Teil „{{section}}“ der Datei fehlt oder ist beschädigt. Exportiere sie noch einmal.',
      storageLimitExceeded:
        'Für so viele Bons ist kein Platz. Lösche ein paar alte, hier oder vor dem Export.',
      photoWriteFailed:
        'Die Fotos konnten nicht gespeichert werden. Gib Speicherplatz frei und versuch es noch einmal.',
    },
  },
  skipped: {
    title_one: '{{count}} Eintrag lässt sich nicht importieren',
    title_other: '{{count}} Einträge lassen sich nicht importieren',
    showMore: 'Mehr anzeigen',
    sections: {
      receipts: 'Bon {{number}}',
      stores: 'Markt {{number}}',
      pendingPhotos: 'Foto zum Auslesen {{number}}',
      photos: 'Foto {{number}}',
      reminderSettings: 'Erinnerungen',
      appSettings: 'Einstellungen',
    },
    causes: {
      invalidEntry: 'Die Daten fehlen oder sind beschädigt.',
      missingField: '„{{field}}“ fehlt.',
      invalidField: '„{{field}}“ darf nicht {{value}} sein.',
      conflictingField: '„{{field}}“ widerspricht den übrigen Angaben.',
      duplicateId: 'Kommt in der Datei mehrfach vor.',
    },
  },
};

export const backup = {en, de};
