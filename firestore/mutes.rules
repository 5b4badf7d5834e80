// The number is MAX_MUTE_BYTES.
function isOwnMute(id) {
  return hasExactly(['userId', 'kind', 'value', 'until']) && isSelf(incoming().userId)
    && ownsMark(id) && id.split('_').size() == 2 && isPlainId(id.split('_')[1])
    && incoming().kind in ['word', 'hashtag', 'person', 'source']
    && incoming().value is string && incoming().value.size() > 0 && incoming().value.toUtf8().size() <= 300
    && (incoming().kind != 'person' || isPlainId(incoming().value))
    && (incoming().until == null || incoming().until is timestamp);
}

// Nobody lists these: their owner has them all in their circle. A person whose writes are paused can still mute.
match /mutes/{id} {
  allow get: if ownsMark(id);
  // The number is MAX_MUTES.
  allow create: if isMember() && isOwnMute(id) && ownCircle().get('mutes', {}).size() < 200;
  allow update: if isMember() && isOwnMute(id);
  allow delete: if isMember() && ownsMark(id);
}
