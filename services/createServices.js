import { createAuthService } from "./authService.js";
import { createCityService } from "./cityService.js";
import { createConnectionService } from "./connectionService.js";
import { createCourtService } from "./courtService.js";
import { createFollowService } from "./followService.js";
import { createGameService } from "./gameService.js";
import { createNotificationService } from "./notificationService.js";
import { createPlayerService } from "./playerService.js";
import { createPushService } from "./pushService.js";
import { createSafetyService } from "./safetyService.js";

export function createServices(client, device) {
  const notificationService = createNotificationService(client);
  return {
    authService: createAuthService(client),
    cityService: createCityService(client),
    connectionService: createConnectionService(client),
    courtService: createCourtService(client),
    followService: createFollowService(client),
    gameService: createGameService(client),
    notificationService,
    playerService: createPlayerService(client),
    pushService: createPushService(client, { device, notificationService }),
    safetyService: createSafetyService(client),
  };
}
