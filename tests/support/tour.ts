/**
 * Every screen behind Onboarding: its name, the taps that lead to it from the one before, and something on it.
 * It needs a stored note and a stored appointment.
 */
export const TOUR: [name: string, taps: string[], landmark: string][] = [
  ["week", [], "week-number"],
  ["warning-signs", ["week-warning-signs"], "warning-signs"],
  ["week-notes", ["back", "week-journal"], "journal-new"],
  ["changed", ["back", "week-changed"], "changed-born"],
  ["checklist", ["tab-checklist"], "task-check"],
  ["task", ["task-open"], "task-note"],
  ["bag", ["tab-bag"], "bag-item"],
  ["journal", ["tab-journal"], "journal-export"],
  ["entry", ["journal-entry"], "journal-text"],
  ["more", ["tab-more"], "more-phrases"],
  ["phrases", ["more-phrases"], "phrase-copy"],
  ["phrases-by-topic", ["phrases-by-topic"], "phrases-topic-all"],
  ["appointments", ["back", "more-appointments"], "appointment-new"],
  ["appointment", ["appointment"], "appointment-told"],
  ["appointment-form", ["appointment-edit"], "appointment-place"],
  ["together", ["back", "back", "back", "more-together"], "topic"],
  ["handbook", ["back", "more-handbook"], "handbook-glossary"],
  ["guide", ["handbook-labour"], "guide"],
  ["glossary", ["back", "handbook-glossary"], "glossary-term"],
  ["settings", ["back", "back", "more-settings"], "settings-delete"],
  ["dialog", ["settings-delete"], "confirm-yes"],
  ["ended", ["confirm-no", "settings-changed", "changed-ended"], "week-quiet"],
  ["signs-after-loss", ["week-warning-signs"], "warning-signs"],
  ["born", ["back", "changed-undo", "week-changed", "changed-born"], "week-quiet"],
  ["signs-after-birth", ["week-warning-signs"], "warning-signs"],
  ["paused", ["back", "changed-undo", "week-changed", "changed-paused"], "week-quiet"],
];
