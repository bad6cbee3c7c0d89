import {screen} from '@testing-library/react-native';

import {chartService} from '../../../src/services/native/chartService';
import {createFakeServices} from '../../fakes/fakeServices';
import {buildStore} from '../../support/builders';
import {pressButton, pressControl} from '../../support/interactions';
import {chooseFromRowMenu} from '../../support/receiptFlows';
import {renderApp} from '../../support/renderApp';
import {
  buildRedeemedReceipt,
  getChartData,
  getLabels,
  getListedAmounts,
  renderHistory,
} from './support';

const FAILURE_PATTERN = /^The chart can’t be shown/;

function getSelectedBarValue() {
  return screen.getByTestId('selected-bar-value', {
    includeHiddenElements: true,
  });
}

it('loads no chart view until History opens', async () => {
  const {charts} = await renderApp({
    receipts: [buildRedeemedReceipt(null, 100, '2027-01-02')],
  });
  expect(charts.loadChartView).not.toHaveBeenCalled();

  await pressButton('History');

  expect(charts.loadChartView).toHaveBeenCalled();
});

it('draws both charts with the phone’s view', async () => {
  const getPaths = () =>
    screen
      .UNSAFE_getByType(chartService.loadChartView())
      .findAllByType('RNSVGPath');
  await renderHistory(undefined, {
    ...createFakeServices(),
    charts: chartService,
  });
  expect(getPaths()).toHaveLength(12);

  await pressControl('radio', 'By store');

  expect(getPaths()).toHaveLength(2);
});

describe('after a redemption in the Wallet', () => {
  let charts;

  beforeEach(async () => {
    ({charts} = await renderHistory());
    await pressButton('Wallet');
    charts.loadChartView.mockClear();
    await chooseFromRowMenu('Mark redeemed', '€64.00');
  });

  it('does not render the hidden chart', () => {
    expect(charts.loadChartView).not.toHaveBeenCalled();
  });

  it('shows the new sum when History opens again', async () => {
    await pressButton('History');

    expect(getSelectedBarValue()).toHaveTextContent('€67.00');
  });
});

describe('By month', () => {
  beforeEach(async () => {
    await renderHistory();
    await pressButton('Earlier year');
  });

  it('has twelve bars, empty months included', () => {
    expect(getChartData().map(bar => bar.value)).toEqual([
      0, 0, 400, 0, 0, 0, 0, 0, 0, 0, 0, 2400,
    ]);
  });

  it('describes each bar to screen readers', () => {
    const labels = getLabels('radio', /2026/);

    expect(labels).toHaveLength(12);
    expect(labels.slice(1, 3)).toEqual([
      'February 2026, 0 receipts, €0.00',
      'March 2026, 1 receipt, €4.00',
    ]);
  });

  it('starts with the value of the newest month', () => {
    expect(getSelectedBarValue()).toHaveTextContent('€24.00');
  });

  it.each([
    [/^March/, '€4.00'],
    [/^April/, '€0.00'],
  ])('selects the bar %s and shows %s', async (name, expectedValue) => {
    await pressControl('radio', name);

    expect(screen.getByRole('radio', {name})).toBeChecked();
    expect(getSelectedBarValue()).toHaveTextContent(expectedValue);
  });

  it('does not carry the selected month over to another year', async () => {
    await pressControl('radio', /^March/);

    await pressButton('Earlier year');

    expect(screen.getByRole('radio', {name: /^July 2024/})).toBeChecked();
  });
});

describe('By store', () => {
  beforeEach(async () => {
    await renderHistory();
    await pressControl('radio', 'By store');
  });

  it('has a slice in the color of each store, largest first', () => {
    expect(getChartData()).toEqual([
      {value: 200, itemStyle: {color: '#5C6BC0'}},
      {value: 100, itemStyle: {color: '#D32F2F'}},
    ]);
  });

  it('describes the shares to screen readers', () => {
    expect(getLabels('img', /^Share/)).toEqual([
      'Share by store: Lidl 67%, REWE 33%',
    ]);
  });

  it('has a legend of sums', () => {
    expect(getLabels('button', /^(Lidl|REWE), /)).toEqual([
      'Lidl, 1 receipt, €2.00',
      'REWE, 1 receipt, €1.00',
    ]);
  });

  it('sets the filter from the legend', async () => {
    await pressButton(/^Lidl, /);

    expect(screen.getByRole('radio', {name: 'Lidl'})).toBeChecked();
    expect(getChartData()).toHaveLength(1);
  });

  it('clears the filter from the legend', async () => {
    await pressButton(/^Lidl, /);

    await pressButton('Show all stores');

    expect(getChartData()).toHaveLength(2);
  });
});

it('draws two stores of the same color in different shades', async () => {
  const stores = [buildStore({name: 'REWE'}), buildStore({name: 'Penny'})];
  await renderHistory({
    stores,
    receipts: stores.map(store =>
      buildRedeemedReceipt(store, 100, '2027-01-02'),
    ),
  });

  await pressControl('radio', 'By store');

  const [first, second] = getChartData();
  expect(second.itemStyle.color).not.toBe(first.itemStyle.color);
});

describe('a chart that throws', () => {
  let failingSeriesType;

  async function renderWithFailingSeries(seriesType) {
    failingSeriesType = seriesType;
    const services = createFakeServices();
    const WorkingView = services.charts.loadChartView();
    services.charts.loadChartView.mockReturnValue(props => {
      if (props.option.series.type === failingSeriesType) {
        throw new Error(`cannot draw series type ${failingSeriesType}`);
      }
      return <WorkingView {...props} />;
    });
    await renderHistory(undefined, services);
  }

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  it('leaves the list in place', async () => {
    await renderWithFailingSeries('bar');

    expect(screen.getByText(FAILURE_PATTERN)).toBeOnTheScreen();
    expect(getListedAmounts()).toEqual(['€1.00', '€2.00']);
  });

  it('leaves the other chart working', async () => {
    await renderWithFailingSeries('bar');

    await pressControl('radio', 'By store');

    expect(getChartData()).toHaveLength(2);
  });

  it('leaves the legend in place', async () => {
    await renderWithFailingSeries('pie');

    await pressControl('radio', 'By store');

    expect(screen.getByText(FAILURE_PATTERN)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /^Lidl, /})).toBeOnTheScreen();
  });

  it('is drawn again on Retry', async () => {
    await renderWithFailingSeries('bar');
    failingSeriesType = null;

    await pressButton('Retry');

    expect(getChartData()).toHaveLength(12);
  });
});
