export { exchangeGoogleCode } from "./auth/exchangeGoogleCode.js";
export { requestCode } from "./auth/requestCode.js";
export { verifyCode } from "./auth/verifyCode.js";

export { createCourt, updateCourt } from "./courts/saveCourt.js";

export { cancelGame } from "./games/cancelGame.js";
export { checkInPlayer } from "./games/checkInPlayer.js";
export { createGame } from "./games/createGame.js";
export { finishOverdueGames } from "./games/finishOverdueGames.js";
export { getGamePreview } from "./games/getGamePreview.js";
export { giveRespect } from "./games/giveRespect.js";
export { joinGame } from "./games/joinGame.js";
export { leaveGame } from "./games/leaveGame.js";
export { lockTeams, unlockTeams } from "./games/lockTeams.js";
export { recordResult } from "./games/recordResult.js";
export { repeatGame } from "./games/repeatGame.js";
export { transferGame } from "./games/transferGame.js";
export { updateGame } from "./games/updateGame.js";

export { getFallbackCity } from "./geo/getFallbackCity.js";
export { searchCities } from "./geo/searchCities.js";

export { retryNotificationMail, sendNotificationMail } from "./notifications/notificationMail.js";
export { sendGameReminders } from "./notifications/sendGameReminders.js";

export { blockPlayer, unblockPlayer } from "./players/blocks.js";
export { createReport } from "./players/createReport.js";
export { deleteAccount } from "./players/deleteAccount.js";
export { followPlayer, unfollowPlayer } from "./players/follows.js";
export { saveProfile } from "./players/saveProfile.js";

export { handleWebRequest } from "./web/handleWebRequest.js";
