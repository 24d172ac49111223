rules_version = '2';

// Clients use the callables. Every path without a match below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /profiles/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      function changesOnlyPreferences() {
        return request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['topics', 'pushCityOffers', 'pushContests']);
      }

      function hasValidPreferences(profile) {
        return profile.pushCityOffers is bool
          && profile.pushContests is bool
          && profile.topics is list
          && profile.topics.size() <= 8
          && profile.topics.hasOnly(
            ['music', 'sport', 'lifestyle', 'beauty', 'fashion', 'styling', 'science', 'blog']);
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && changesOnlyPreferences()
        && hasValidPreferences(request.resource.data);
    }
  }
}
