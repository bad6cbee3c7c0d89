import {Linking} from 'react-native';

import {linkService} from '../../../src/services/native/linkService';

it('opens a URL that canOpenURL filters out', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await linkService.openUrl('geo:48.2,16.37');

  expect(Linking.openURL).toHaveBeenCalledWith('geo:48.2,16.37');
});

it('rejects if no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkService.openUrl('geo:0,0')).rejects.toThrow(
    'No Activity found',
  );
});
