import {runMain} from '../runMain';
import {importOsm} from './importOsm';

runMain(async () => {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 2) {
    throw new Error('usage: npm run import-osm -- INPUT_PBF OUTPUT_DIRECTORY');
  }
  const [pbfPath, outputDirectory] = commandArguments;
  await importOsm(pbfPath, outputDirectory, message =>
    console.log(`[${Math.round(process.uptime())} s] ${message}`),
  );
  console.log(`Done. Serve it with GEO_DATA_DIRECTORY=${outputDirectory}`);
});
