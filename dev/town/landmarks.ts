/** Where the preview's location stand-in reports the shopper to be. */
export const SHOPPER_POSITION = {lat: 50.9968, lng: 10.2941};

/** The shops of the fictional town that the sample wallet has as its stores. */
export const SAMPLE_SHOPS = [
  {
    name: 'REWE',
    address: 'Musterstraße 12, 99990 Pfandhausen',
    lat: 51.0022,
    lng: 10.3021,
    placeRef: 'node/9001',
  },
  {
    name: 'EDEKA',
    address: 'Beispielweg 4, 99990 Pfandhausen',
    lat: 50.9981,
    lng: 10.3068,
    placeRef: 'node/9002',
  },
  {
    name: 'Lidl',
    address: 'Bahnhofstraße 31, 99990 Pfandhausen',
    lat: 51.0049,
    lng: 10.2957,
    placeRef: 'node/9003',
  },
  {
    name: 'Getränkemarkt West',
    address: 'Mühlenweg 8, 99990 Pfandhausen',
    lat: 51.0004,
    lng: 10.2902,
    placeRef: 'node/9004',
  },
];
