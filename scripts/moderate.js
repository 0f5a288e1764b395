import { idSchema } from "../functions/common/schemas.js";
import { getProjectId, runCommand, UsageError } from "./commandLine.js";
import {
  deleteAccountByEmail,
  resetProfile,
  restoreAccount,
  suspendAccount,
} from "./moderation/accounts.js";
import { removeCourt, removeGame, renameCourt } from "./moderation/content.js";
import { listReports, resolveReports } from "./moderation/reports.js";

const COMMANDS = [
  { name: "list", parameterNames: [], run: listReports },
  { name: "dismiss", parameterNames: ["TARGET_ID"], run: resolveReports },
  { name: "remove-game", parameterNames: ["GAME_ID"], run: removeGame },
  { name: "remove-court", parameterNames: ["COURT_ID"], run: removeCourt },
  { name: "rename-court", parameterNames: ["COURT_ID", "NAME"], run: renameCourt },
  { name: "reset-profile", parameterNames: ["USER_ID"], run: resetProfile },
  { name: "suspend", parameterNames: ["USER_ID"], run: suspendAccount },
  { name: "restore", parameterNames: ["USER_ID"], run: restoreAccount },
  { name: "delete-account", parameterNames: ["EMAIL"], run: deleteAccountByEmail },
];

await runCommand(async ([commandName, ...values]) => {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== values.length) {
    const forms = COMMANDS.map(({ name, parameterNames }) => [name, ...parameterNames].join(" "));
    throw new UsageError(["Usage: npm run moderate -- COMMAND", ...forms].join("\n  "));
  }
  if (command.parameterNames[0]?.endsWith("_ID") && !idSchema.safeParse(values[0]).success) {
    throw new UsageError(`${command.parameterNames[0]} must be a document id, got ${values[0]}`);
  }
  console.log(`Project ${getProjectId()}`);
  console.log(await command.run(...values));
});
