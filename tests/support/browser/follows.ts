function followUser(follower, followee) {
  return follower.api.post('/follows', { followeeId: followee.userId });
}

export async function createMutualFollow(firstUser, secondUser) {
  await followUser(firstUser, secondUser);
  await followUser(secondUser, firstUser);
}
