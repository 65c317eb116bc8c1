export default {
  title: 'Follow-up',
  filter: 'Filter by type',
  kinds: {
    notPerformed: 'Not performed',
    overdue: 'Overdue',
    warrantyEnding: 'Warranties ending',
    cleaningDue: 'Cleanings due',
  },
  dueDates: {
    notPerformed: 'Not performed on {{date}}',
    overdue: 'Overdue since {{date}}',
    warrantyEnding: 'Warranty ends on {{date}}',
    cleaningDue: 'Cleaning due on {{date}}',
  },
  schedule: 'Schedule {{weekday}}, {{date}}, {{time}}',
  reschedule: 'Move to {{weekday}}, {{date}}, {{time}}',
  pickDate: 'Choose date',
  whatsApp: 'WhatsApp',
  messages: {
    notPerformed:
      'Hello, {{client}}! This is {{company}}. We could not carry out the visit on {{date}} ({{services}}). Which day and time suit you for a new one?',
    overdue:
      'Hello, {{client}}! This is {{company}}. The visit planned for {{date}} ({{services}}) is still pending. Which day and time suit you?',
    warrantyEnding:
      'Hello, {{client}}! This is {{company}}. The warranty of your service ({{services}}) ends on {{date}}. Shall we schedule the next visit?',
    cleaningDue:
      'Hello, {{client}}! This is {{company}}. The due date of your next service ({{services}}) is {{date}}. Shall we schedule it?',
  },
  incompleteHistory: 'Older orders are still downloading, so this list may be incomplete.',
  empty: {
    title: 'Nothing to follow up',
    hint: 'Overdue orders, visits not performed, and warranties and cleanings due within 30 days appear here.',
  },
};
