export default {
  title: 'Export',
  period: 'Period',
  periodHint:
    'Completed orders count on the day they were performed; others, on the scheduled day.',
  presets: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    last12Months: 'Last 12 months',
    thisYear: 'This year',
    lastYear: 'Last year',
  },
  fromDate: 'Start date',
  toDate: 'End date',
  invertedRange: 'Choose the start date or a later one',
  generate: 'Generate CSV files',
  generating: 'Generating the files',
  files: 'Files',
  filesHint:
    'CSV with commas and decimal points. For Excel set to Brazil, switch the app to Portuguese.',
  tables: {
    orders: { title: 'Orders', description: 'Client, team, services and status' },
    products: { title: 'Products applied', description: 'Quantity, batch and expiry' },
    equipment: { title: 'Equipment', description: 'Locations and readings' },
  },
  fileNames: {
    orders: 'Orders',
    products: 'Products-applied',
    equipment: 'Equipment',
    archive: 'Export',
  },
  fileName: '{{name}}-{{fromDate}}-to-{{toDate}}',
  partialFileName: '{{name}}-{{fromDate}}-to-{{toDate}}-partial',
  rowCount_zero: 'No rows',
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count, number}} rows',
  share: { file: 'Share {{name}}', archive: 'Share all as ZIP' },
  download: { file: 'Download {{name}}', archive: 'Download all as ZIP' },
  noOrders: { title: 'No orders in this period', hint: 'Choose other dates and generate again.' },
  partialHistory: {
    title: 'Older orders have not all reached this device',
    message: 'Files generated now may be incomplete. Stay online until the download ends.',
  },
  partialFiles: {
    title: 'These files may be incomplete',
    message: 'They were generated before all older orders reached this device.',
    regenerate: 'Generate again',
  },
};
