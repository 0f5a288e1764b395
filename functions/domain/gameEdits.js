import { validateCapacity, validateStartTime } from "./gameSettings.js";
import { clearTeams } from "./roster.js";

const EDITABLE_FIELDS = ["startAtMs", "courtId", "format", "capacity", "note"];

export function getChangedFields(game, settings) {
  return EDITABLE_FIELDS.filter((fieldName) => settings[fieldName] !== game[fieldName]);
}

/** True when an edit changes when or where the game is. */
export function isMove(changedFields) {
  return changedFields.includes("startAtMs") || changedFields.includes("courtId");
}

/** Validates the settings that changed, and returns the game with them and their consequences. */
export function applyGameEdit(game, settings, currentTimeMs) {
  const changedFields = getChangedFields(game, settings);
  if (changedFields.includes("startAtMs")) validateStartTime(settings.startAtMs, currentTimeMs);
  if (changedFields.includes("capacity") || changedFields.includes("format")) {
    validateCapacity({ ...settings, joinedCount: game.playerIds.length });
  }

  const editedGame = { ...game, ...settings };
  if (changedFields.includes("note")) editedGame.noteAuthorId = null;
  if (isMove(changedFields)) {
    return { ...clearTeams(editedGame), checkedInIds: [], movedAtMs: currentTimeMs };
  }
  return changedFields.includes("format") ? clearTeams(editedGame) : editedGame;
}
