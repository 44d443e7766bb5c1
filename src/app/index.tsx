import { Redirect } from 'expo-router'

const StartRedirect = () => <Redirect href="/library" />

export default StartRedirect
