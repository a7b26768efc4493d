// The same API as the whole package, for .xlsx files alone, at a fifth of the size.
declare module 'xlsx/dist/xlsx.mini.min.js' {
  export * from 'xlsx';
}
