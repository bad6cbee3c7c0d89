import {getI18n} from '../../src/i18n/getI18n';
import {getTranslations} from '../../src/i18n/translations';

/** Replaces each text in the tree with the sorted list of its placeholders. */
function collectPlaceholders(node) {
  return typeof node === 'string'
    ? [...new Set(node.match(/{{\w+/g))].sort()
    : Object.fromEntries(
        Object.entries(node).map(([key, child]) => [
          key,
          collectPlaceholders(child),
        ]),
      );
}

it('has the same keys and placeholders in German and English', () => {
  expect(collectPlaceholders(getTranslations('de'))).toEqual(
    collectPlaceholders(getTranslations('en')),
  );
});

it.each([
  [0, '0 offene Bons'],
  [1, '1 offener Bon'],
  [2, '2 offene Bons'],
])(
  'chooses the plural for %i without Intl.PluralRules',
  (count, expectedText) => {
    expect(getI18n('de').t('common.openReceiptCount', {count})).toBe(
      expectedText,
    );
  },
);

it('interpolates a value as plain text', () => {
  const amount = 'Nah & Frisch {{amount}} $t(common.back) $&';

  expect(getI18n('en').t('wallet.redeemAmount', {amount})).toBe(
    `Redeem ${amount}`,
  );
});
