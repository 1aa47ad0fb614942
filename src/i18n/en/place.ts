export const placeText = {
  onboarding: {
    title: 'A little more sun,\none day at a time',
    purpose:
      'Know how long each plant goes out today, where to put it, and whether it comes in tonight.',
    start: 'Get started',
  },
  location: {
    title: 'Where is your garden?',
    message: 'Sunstep plans from the typical weather of the nearest town that it knows.',
    privacy: 'Your location never leaves this phone.',
    useDevice: 'Use my location',
    locating: 'Finding you…',
    search: 'Search for a place',
    denied: {
      title: 'Location is off for Sunstep',
      message: 'You can search for your town instead.',
    },
    unavailable: {
      title: "Couldn't find your location",
      message: 'Location is switched off or took too long. Search for your town instead.',
    },
    distantTitle: 'The nearest place is far away',
    distantMessage:
      '%{placeName} is %{distance} from you, so its weather may differ from yours. Use it, or pick a place with a similar climate.',
    distantConfirm: 'Use %{name}',
    distantDecline: 'Pick another place',
    distance: '%{distance} from you',
  },
  placeSearch: {
    title: 'Choose a place',
    label: 'Town or city',
    placeholder: 'Such as Portland',
    idleTitle: 'Find the nearest large town',
    idleMessage: 'Pick one with weather like yours. Height and distance from the sea matter most.',
    searching: 'Searching…',
    showAll: 'Show all %{count} places',
    noMatchTitle: 'No match for “%{query}”',
    noMatchMessage:
      'Sunstep knows larger towns and cities. Try the nearest large town, or your state or country.',
    failedTitle: "The search didn't work",
    failedMessage: 'What you typed is still here. Try again.',
  },
};
