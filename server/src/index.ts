import {buildApp} from './buildApp';
import {runMain} from './runMain';
import {readSettings} from './settings';
import {startServer} from './startServer';

runMain(async () => {
  const settings = readSettings(process.env);
  await startServer(await buildApp(settings), settings);
});
