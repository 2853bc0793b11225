import path from 'node:path';

const APP = ['app', 'components', 'db', 'hooks', 'lib', 'locales', 'platform', 'services', 'store'];
const testFile = path.relative(process.cwd(), expect.getState().testPath);

// The app's tests run without the built-ins that Hermes lacks, so a library that needs one fails too.
if (testFile.endsWith('.tsx') || APP.includes(testFile.split(path.sep)[0])) {
  delete Intl.Segmenter;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.ListFormat;
  delete Intl.DisplayNames;
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
}
