/** The login of the sample private feed, "Low Tide Members". */
export const TEST_LOGIN = { username: 'member', password: 'high-water' }
