rules_version = '2';

// Anything not allowed here is denied. Cloud Functions bypass these rules and write every
// rating, rank, counter and role.
service cloud.firestore {
  match /databases/{database}/documents {
    function getProfilePath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function isActiveProfile(profile) {
      return profile.get('deletedAt', null) == null && profile.get('suspendedAt', null) == null;
    }

    // An ID token stays valid for up to an hour after a deletion or a suspension.
    function isActiveAccount() {
      return request.auth != null
        && (!exists(getProfilePath()) || isActiveProfile(get(getProfilePath()).data));
    }

    function isOwner(userId) {
      return isActiveAccount() && request.auth.uid == userId;
    }

    match /users/{userId} {
      allow read: if isActiveAccount();
      // A suspended player reads their own profile, so that the app can explain the suspension.
      allow get: if request.auth != null && request.auth.uid == userId
        && resource.data.get('deletedAt', null) == null;
    }

    match /courts/{courtId} {
      allow read: if isActiveAccount();
    }

    match /games/{gameId} {
      allow read: if isActiveAccount();
    }

    match /participations/{participationId} {
      allow read: if isActiveAccount();
    }

    match /respects/{respectId} {
      allow read: if isActiveAccount();
    }

    match /follows/{followId} {
      allow read: if isActiveAccount();
    }

    match /activities/{activityId} {
      allow read: if isActiveAccount();
    }

    match /schedules/{userId} {
      allow read: if isOwner(userId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    match /preferences/{userId} {
      function isValidPreferences(preferences) {
        return preferences.keys().hasOnly(['isEmailEnabled', 'celebratedRank'])
          && preferences.get('isEmailEnabled', true) is bool
          && preferences.get('celebratedRank', 'Rookie') in ['Rookie', 'Starter', 'Crack', 'Legend'];
      }

      allow read: if isOwner(userId);
      allow create, update: if isOwner(userId) && isValidPreferences(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      function isValidToken(token) {
        return isOwner(token.userId)
          && token.keys().hasOnly(['userId', 'pushSubscriptionId', 'platform'])
          && token.pushSubscriptionId is string
          && token.pushSubscriptionId.size() <= 200
          && token.platform in ['ios', 'android'];
      }

      allow read, delete: if isOwner(resource.data.userId);
      allow create: if isValidToken(request.resource.data);
      allow update: if isOwner(resource.data.userId) && isValidToken(request.resource.data);
    }
  }
}
