import { formatCount } from '@/locales/en/formatCount';

export const settingsText = {
  settings: {
    ordersSection: 'Orders',
    languageSection: 'Language',
    signatureSection: 'Signature',
    previewSection: 'Preview',
    senderTitle: 'Your details',
    senderSummary: 'Signature and default destination',
    wordingTitle: 'Email wording',
    wordingSummary: 'Greeting, closing and honorific',
    fields: {
      senderName: 'Your name',
      senderCompany: 'Your company',
      senderPhone: 'Phone number',
      defaultDestination: 'Default destination',
      honorific: 'Honorific',
      greeting: 'Greeting',
      closing: 'Closing',
    },
    defaultDestinationHint: 'Filled in for each new order',
    useStandardWording: 'Use the standard wording',
    previewContactName: 'Sato',
    previewOrderDetails: '(site, date and items)',
    languageName: 'English',
    appLanguage: { title: 'App language', automaticOption: 'Same as the phone' },
    emailLanguage: { title: 'Email language', automaticOption: 'Same as the app' },
    resetPresets: 'Reset catalogue presets',
    formatChangedPresets: (count: number): string =>
      `${formatCount(count, 'preset')} edited or deleted`,
    resetTitle: 'Reset all presets?',
    resetMessage:
      'Edited presets return to their original values, and deleted ones come back. Your own items stay.',
    reset: 'Reset',
    formatVersion: (version: string): string => `Sparkslip ${version}`,
  },
  suppliers: {
    title: 'Suppliers',
    formatCount: (count: number): string =>
      count === 0 ? 'None yet' : formatCount(count, 'supplier'),
    add: 'Add a supplier',
    emptyTitle: 'No suppliers yet',
    emptyMessage: 'All a supplier needs is an email address.',
    defaultTag: 'Default',
    newTitle: 'New supplier',
    editTitle: 'Edit supplier',
    fields: {
      company: 'Company name',
      branch: 'Branch',
      contactName: 'Contact name',
      email: 'Email',
      cc: 'CC addresses',
      isDefault: 'Default supplier',
    },
    contactHint: 'The email is addressed to this person',
    ccHint: 'Separate several with commas or spaces',
    defaultHint: 'Chosen for each new order',
    deleteSupplier: 'Delete supplier',
    formatDeleteTitle: (company: string): string => `Delete ${company}?`,
    deleteMessage: 'Past orders keep its name and address.',
    inUseTitle: 'The cart uses this supplier',
    inUseMessage:
      'Choose another supplier in the cart, or empty the cart. Then you can delete this one.',
    limitTitle: 'The supplier list is full',
    formatLimitMessage: (maxCount: number): string =>
      `It holds ${maxCount} suppliers. Delete one to add another.`,
  },
};
