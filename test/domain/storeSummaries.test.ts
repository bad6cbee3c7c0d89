import {summarizeStores} from '../../src/domain/storeSummaries';
import {buildStore} from '../support/builders';

it('sorts by name regardless of case and umlauts, then by address', () => {
  const expectedStores = [
    buildStore({name: 'dm'}),
    buildStore({name: 'Ökoladen'}),
    buildStore({name: 'REWE', address: 'Alleeweg 1'}),
    buildStore({name: 'Rewe', address: 'Südring 9'}),
  ];

  const summaries = summarizeStores([...expectedStores].reverse(), []);

  expect(summaries.map(({store}) => store)).toEqual(expectedStores);
});
