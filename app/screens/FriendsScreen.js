export const FriendsScreen = () => null;
