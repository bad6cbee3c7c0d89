import assert from 'node:assert/strict';
import {before, describe, it} from 'node:test';
import fc from 'fast-check';

import {QUERY_STYLES} from '../../../bench/geo/queryStyles';
import {Random} from '../../../bench/geo/Random';
import {readTownFeatureLines} from '../../../dev/server/townData';
import {parseFeature} from '../../src/import/parseFeature';
import {buildSearch, type Search} from '../support/testSearch';

/** The name and street line of the expected first result, with the queries that must find it. */
const QUERIES_BY_RESULT = {
  'Lidl, Bahnhofstraße 31': [
    'li',
    'LIDL',
    'ldil',
    'ildl',
    'lidel',
    'ldl',
    'ldil bahnh',
    'lidl bhanh',
    'lidl 99990',
    'lidl 999',
  ],
  'REWE, Musterstraße 12': [
    'rewe m',
    'rew must',
    'rewe musterstr.',
    'rewe musterstra',
    'Muster Str. REWE',
    'rewe musetrstr',
    'rewe Muster Strßae',
    'rewe supermarkt in der musterstrasse',
    'REWE Center Musterstraße',
    'Musterstr12',
    'REWE Markt GmbH, Musterstraße 12, D-99990 Pfandhausen, Deutschland',
    '"rewe" (muster*)',
    '^rewe -muster:',
  ],
  'Getränkemarkt West, Mühlenweg 8': [
    'getraenkemarkt',
    'GETRANKE MARKT',
    'west muehlenweg',
    'Getra\u0308nkemarkt',
    'getrnakemrkt',
    'getränke leergutsried',
  ],
  'Nah & Frisch, Linzer Gasse 7a': [
    'nah&frisch',
    'nah und frisch',
    'nahfrisch',
    'linzergasse 7 A',
  ],
  "denn's Biomarkt, Hauptstraße 8": ['denns', 'denn’s', 'bio markt'],
  'Aldi, Grüner Weg 11': ['Aldi Süd', 'aldi nord gruenerweg'],
  'trinkgut, Industriestraße 5': ['trink gut', 'trinkgut industr'],
  'dm, Marktplatz 3-5': ['dm', 'dm-drogerie markt', 'Marktplatz 5'],
  'Corner Market, Schulstraße 10': ['corner', 'market corner'],
  'Musterstraße 3, Musterstraße 3': [
    'Musterstraße 3',
    '3 musterstr pfandh',
    'Musterstraße 3c',
    'Musterstraße 3/2/14',
    'Musterstraße Nr. 3, Pfandhuasen',
    'Tante Emma, Musterstraße 3, 99990 Pfandhausen-Mitte',
    'Musterstraße 3, 99991 Pfandhausen',
  ],
  'Musterstraße 12a, Musterstraße 12a': [
    'Musterstraße 12a',
    'Musterstr. 12 A, Pfandhausen',
  ],
  'Musterstraße 20-24, Musterstraße 20-24': [
    'Musterstraße 20-24',
    'Musterstraße 22',
  ],
  'Musterstraße, Musterstraße': [
    'musterstraße',
    'Musterstraße 77',
    'Musterstraße 77, Pfandhausen',
  ],
  'Bahnhofstraße 1, Bahnhofstraße 1': ['Bahnhofstraße 1'],
  'Alte Bahnhofstraße 1, Alte Bahnhofstraße 1': ['Alte Bahnhofstraße 1'],
  'Straße des 17. Juni 6, Straße des 17. Juni 6': ['Str. des 17. Juni 6'],
  'St.-Florian-Straße, St.-Florian-Straße': ['Sankt Florian Straße'],
  'Erika-Mustermann-Straße, Erika-Mustermann-Straße': [
    'erikamustermannstr',
    'Erika Mustermannstraße',
  ],
};

const QUERIES_WITHOUT_RESULT = [
  'Musterstraße 12, 20095 Hamburg',
  'Musterstraße 12, 20095 Pfandhausen',
  'Unbekannte Straße 1, 99990 Pfandhausen',
  'Kölner Platz 1, 99990 Pfandhausen',
  'rewe OR lidl',
  'rewe NOT lidl',
  'name:rewe',
  '"*"',
  '超市',
];

describe('searchPlaces in the town', () => {
  let search: Search;

  before(async () => {
    search = await buildSearch(await readTownFeatureLines());
  });

  for (const [expectedResult, queries] of Object.entries(QUERIES_BY_RESULT)) {
    for (const query of queries) {
      it(`finds ${expectedResult} for: ${query}`, () => {
        const [place] = search(query);

        assert.equal(
          `${place?.name}, ${place?.address}`,
          `${expectedResult}, 99990 Pfandhausen`,
        );
      });
    }
  }

  for (const query of QUERIES_WITHOUT_RESULT) {
    it(`finds nothing for: ${query}`, () => {
      assert.deepEqual(search(query), []);
    });
  }

  for (const [styleName, formatQuery] of Object.entries(QUERY_STYLES)) {
    it(`finds every shop and house in the style: ${styleName}`, async () => {
      const random = new Random(20_270_108);
      const targets = (await readTownFeatureLines())
        .flatMap(parseFeature)
        .filter(point => point.houseNumber);

      assert.ok(targets.length > 100);
      for (const target of targets) {
        const query = formatQuery(target, random);
        assert.equal(search(query)[0]?.placeRef, target.placeRef, query);
      }
    });
  }

  it('keeps a shop among the results while its address is being typed', () => {
    const query = 'REWE Musterstraße 12, 99990 Pfandhausen';

    for (let length = 2; length <= query.length; length++) {
      const prefix = query.slice(0, length);
      assert.ok(
        search(prefix).some(place => place.placeRef === 'node/9001'),
        prefix,
      );
    }
  });

  it('ignores any punctuation between words', () => {
    const punctuation = fc.string({
      unit: fc.constantFrom(...'"*()^:+-{},.;&%_\\\0 '),
      minLength: 1,
    });

    fc.assert(
      fc.property(punctuation, separator => {
        const query = ['', 'rewe', 'südring', ''].join(separator);
        assert.deepEqual(search(query), search('rewe südring'));
      }),
      {seed: 1},
    );
  });
});
