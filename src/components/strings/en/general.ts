export const general = {
  app: {
    name: 'Wearline',
    disclaimer:
      'Guidance only: it does not replace a gauge or a mechanic. Laws change, so confirm yours.',
  },
  common: {
    back: 'Back',
    cancel: 'Cancel',
    delete: 'Delete',
    discard: 'Discard',
    done: 'Done',
    edit: 'Edit',
    save: 'Save',
    yes: 'Yes',
    no: 'No',
    optional: 'Optional',
    tryAgain: 'Try again',
    loading: 'Loading',
    openSettings: 'Open phone settings',
    notSaved: 'Not saved, try again',
    notDeleted: 'Not deleted, try again',
    and: '{{first}} and {{last}}',
    labelled: '{{label}}: {{value}}',
  },
  trouble: {
    reload: 'Reload',
    toVehicles: 'Go to your vehicles',
    newer: {
      title: 'Update Wearline',
      text: 'Your data was saved by a newer version of the app. It has not been touched. Update the app to open it.',
    },
    'in-use': {
      title: 'Open in another tab',
      text: 'Wearline can be open in one tab at a time. Close the other one, then reload.',
    },
    unreadable: {
      title: 'Your data could not be opened',
      text: 'Nothing has been changed or deleted. Free some storage if the phone is full, then reload.',
    },
    crash: {
      title: 'Something went wrong',
      text: 'Your saved checks are not affected. Reload to carry on.',
    },
    read: { title: 'This could not be loaded', text: 'Nothing has been changed or deleted.' },
    page: { title: 'Nothing here', text: 'This link does not lead anywhere in Wearline.' },
    vehicle: { title: 'Vehicle not found', text: 'It may have been deleted.' },
    check: { title: 'Check not found', text: 'It may have been deleted.' },
    draft: { title: 'No check in progress', text: 'This check has been saved or discarded.' },
  },
  firstRun: {
    title: 'Are your tires legal?',
    text: 'Measure the tread with a gauge, a coin or a photo, and see when to replace them. It works offline, with no account.',
    chooseCountry: 'Choose your country first. It decides the legal minimum.',
    start: 'Get started',
  },
  country: {
    label: 'Country',
    choose: 'Choose your country',
    hint: 'Where you drive. It decides the legal minimum.',
    search: 'Search countries',
    noMatch: 'No country matches. Check the spelling, or try its English name.',
  },
  units: {
    depth: 'Tread depth',
    distance: 'Distance',
    distanceHint: 'For new vehicles. Each vehicle keeps its own.',
    mm: 'mm',
    '32nds': '32nds',
    km: 'km',
    mi: 'mi',
  },
  settings: {
    title: 'Settings',
    countryHint: 'Changing it re-evaluates unsaved results. Saved checks stay as they are.',
  },
  reminder: {
    toggle: 'Remind me to check',
    detail: 'One notification, {{days}} days after your newest check.',
    denied:
      'Notifications are turned off for Wearline, so the reminder is off. Allow them in your phone’s settings, then turn it on again.',
    failed: 'The reminder could not be updated. Wearline will try again when it next opens.',
    noCheck: 'It starts once you have saved a check.',
    overdue: 'A check is due now. The next reminder follows that check.',
    next: 'Next reminder: {{date}}.',
    channel: 'Check reminders',
    title: 'Time to check your tires',
    body: 'It has been {{days}} days since your last check.',
  },
  legal: {
    title: 'Legal table',
    detail: 'Every stored minimum, with its source',
    badgeMeaning:
      '“Secondary source” means that a report of the law was read, and not the law’s own words.',
    dateMeaning:
      '“Checked” is the day a stored copy of the source was read. Its text may be older. The table was compiled by an AI model and no lawyer has reviewed it, so confirm your local law.',
    yours: 'Your country',
    readAt: 'Read at {{address}}',
    edition: 'Edition: {{edition}}',
    kind: { car: 'Cars', motorcycle: 'Motorcycles', any: 'Cars and motorcycles' },
    winterKind: '{{kind}}, winter',
  },
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    data: {
      title: 'Your data',
      text: 'Wearline has no accounts and uploads nothing. Vehicles, checks and photos are kept in the app’s private storage. A report goes only where you choose to share it.',
    },
    backups: {
      title: 'Backups',
      text: 'An iPhone’s own backup, to iCloud or a computer, may include Wearline’s data. On Android it is left out of cloud backup, so a lost phone loses its history. Deleting the app deletes its data from the phone.',
    },
    permissions: {
      title: 'Permissions',
      text: 'The camera is used only for the photo ruler, and notifications only for the reminder. Everything else works without them.',
    },
    credits: {
      title: 'Credits',
      text: 'Barlow typefaces by the Barlow Project Authors, under the SIL Open Font License. Country names from the Unicode CLDR.',
    },
  },
} as const;
