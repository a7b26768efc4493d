/**
 * The test files that run as an iPhone too; the rest run only as an Android phone. A file belongs
 * here if it has an acceptance check or reaches a platform branch, and fails until it is added.
 */
module.exports = [
  'src/components/layout/keyboard.test.tsx',
  'src/components/settings/DataSettings.test.tsx',
  'src/screens/AreaScreen.test.tsx',
  'src/screens/CalculatorScreen.test.tsx',
  'src/screens/CellarScreen.test.tsx',
  'src/screens/DiaryScreen.test.tsx',
  'src/screens/MillingFormScreen.test.tsx',
  'src/screens/ReceiptScreen.test.tsx',
  'src/screens/millTerms.test.tsx',
  'src/screens/olderVersions.test.tsx',
  'src/screens/lateRecords.test.tsx',
  'src/screens/reminders.test.tsx',
  'src/services/backupService.test.ts',
  'src/services/damagedDatabase.test.ts',
  'src/services/erasureService.test.ts',
  'src/services/exportService.test.ts',
  'src/services/platform/pickedFiles.test.ts',
  'src/services/restoreService.test.ts',
];
