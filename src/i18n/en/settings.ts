export const settingsText = {
  settings: {
    title: 'Settings',
    weatherSection: 'Weather',
    locationHint: 'Checked when you turn this on',
    manualPlace: 'Chosen by you',
    units: 'Units',
    notificationSection: 'Reminders and alerts',
    reminders: 'Daily reminders',
    putOutTime: 'Put out',
    bringInTime: 'Bring in',
    frostAlerts: 'Frost alerts',
    heatAlerts: 'Heat alerts',
    notificationsDeniedTitle: 'Notifications are off for Sunstep',
    notificationsDeniedMessage:
      'Allow notifications, then switch on the reminders and alerts that you want.',
    proActive: 'Unlocked. Thank you!',
    proOffer: 'All your plants, alerts and more',
    guidance: 'About the guidance',
    deleteAll: 'Delete all data',
    deleteAllTitle: 'Delete all data?',
    deleteAllMessage:
      "Every plant, note and setting is erased from this phone. This can't be undone. A Pro purchase can be restored.",
    deleteAllConfirm: 'Delete everything',
  },
  guidance: {
    path: {
      title: 'Small steps',
      message:
        'Each path changes the light a little every day. Marking a day done moves it on tomorrow. After 3 missed days it drops back one.',
    },
    typical: {
      title: 'Typical is not a forecast',
      message:
        "Sunstep knows what each month is usually like near you. It can't see tonight's frost or today's heat, so enter the numbers from your weather app.",
    },
    margin: {
      title: 'Careful about nights',
      message:
        'Real nights are often colder than the average, so until you enter a low, Sunstep brings plants in sooner.',
    },
    pauses: {
      title: 'Pauses',
      message:
        'A low of %{frostLow} or less pauses all but hardy plants. A high of %{heatHigh} or more pauses every plant. A pause never costs a day.',
    },
    privacy: {
      title: 'Yours alone',
      message: 'No account, no ads, no tracking. Sunstep sends nothing anywhere.',
    },
  },
  paywall: {
    title: 'Sunstep Pro',
    badge: 'Pro',
    subtitle: 'One plant is free. Pro is for the whole windowsill.',
    plants: { title: 'All your plants', message: 'Each at its own stage' },
    alerts: { title: 'Frost and heat alerts', message: 'How many to bring in tonight' },
    reminders: { title: 'Daily reminders', message: 'Put out and bring in, at your times' },
    plan: { title: '7-day plan', message: 'See the week ahead for each plant' },
    history: { title: 'Leaf log, notes and history', message: 'The path adjusts to what you see' },
    open: 'See Pro',
    loadingPrice: 'Getting the price…',
    buy: 'Unlock Pro for %{price}',
    buying: 'Waiting for the store…',
    continueFree: 'Continue with one plant',
    restore: 'Restore purchase',
    restoring: 'Checking with the store…',
    promise: 'No account, no ads, no tracking.',
  },
  purchase: {
    purchased: 'Pro is unlocked. Happy growing!',
    restored: 'Your Pro purchase is restored.',
    cancelled: "Purchase cancelled. You weren't charged.",
    failed: "The purchase didn't go through. Please try again.",
    notFound: 'The store has no Pro purchase for this account.',
    unreachable: "Couldn't reach the store. Check your connection and try again.",
    unavailable: "The store is unavailable, so Pro can't be bought or restored in this version.",
    notSaved: "The store has your purchase, but it couldn't be saved here. Tap Restore purchase.",
  },
};
