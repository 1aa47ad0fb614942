const STRESS_EFFECT = 'Shortens the next moves by at least 10% and repeats this day of the path.';

export const historyText = {
  history: {
    leafLogs: {
      title: 'Leaf log',
      empty: 'Nothing logged yet. Tap Log leaves, and the path adjusts to what you see.',
      showAll: 'Show all leaf logs',
    },
    notes: {
      title: 'Notes',
      empty: 'No notes yet. Tap Add a note to remember a variety, a spot or a feed.',
      showAll: 'Show all notes',
    },
    stageEvents: {
      title: 'Stage history',
      empty: 'Each step along the path appears here.',
      showAll: 'Show all history',
    },
    readFailed: "Couldn't load this plant's history.",
  },
  locked: {
    plan: 'See the week ahead, day by day.',
    leafLogs: 'The path adjusts to what you see.',
    notes: 'Remember varieties, spots and feeds.',
    stageEvents: 'Every step, pause and skip.',
    label: '%{title}. %{message} Unlock with Pro.',
  },
  leafLog: {
    title: 'Log leaves',
    question: 'How does %{name} look?',
    note: 'Note (optional)',
    notePlaceholder: 'What did you notice?',
    conditionMissing: 'Choose how the leaves look.',
    save: 'Save leaf log',
    saved: 'Leaf log saved',
    healthy: {
      label: 'Healthy',
      hint: 'Firm and evenly coloured',
      effect: 'Three healthy logs in a row lengthen its moves by 10%, up to 20%.',
    },
    pale: {
      label: 'Pale or bleached',
      hint: 'White, silvery or washed-out patches',
      effect: STRESS_EFFECT,
    },
    scorched: {
      label: 'Scorched',
      hint: 'Brown, crisp edges or papery spots',
      effect: STRESS_EFFECT,
    },
    wilted: { label: 'Wilted', hint: 'Limp or drooping, even in damp soil', effect: STRESS_EFFECT },
    coldDamaged: {
      label: 'Cold-damaged',
      hint: 'Dark, glassy or purple after a cold night',
      effect: 'Brings it in every night until the low reaches %{temperature}.',
    },
    coldWindowEffect:
      'It stays indoors, so its moves do not change. Keep it off cold glass at night.',
  },
  note: {
    addTitle: 'Add a note',
    editTitle: 'Edit note',
    label: 'Note',
    placeholder: 'Variety, sowing date, where it stands…',
    empty: 'Write something first. Spaces alone do not count.',
    save: 'Save note',
    saved: 'Note saved',
    delete: 'Delete note',
    deleteTitle: 'Delete this note?',
    deleteMessage: "This can't be undone.",
    deleteConfirm: 'Delete',
    deleted: 'Note deleted',
  },
  stageEvent: {
    started: 'Added at day %{day}',
    advanced: 'Advanced to day %{day}',
    regressed: 'Dropped back to day %{day} after 3 missed days',
    resumed: 'Resumed at day %{day}',
    skipped: 'Skipped day %{day}',
    restarted: 'Restarted at day %{day}',
    completed: 'Completed the path',
    paused: {
      frost: 'Paused for frost',
      heat: 'Paused for heat',
      coldDay: 'Paused for cold',
      storm: 'Paused for a storm',
    },
    toleranceLowered: 'Moves set %{percent}% shorter than standard',
    toleranceRaised: 'Moves set %{percent}% longer than standard',
    toleranceReset: 'Moves back to their standard length',
  },
};
