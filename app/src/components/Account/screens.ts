import { SignInScreen } from './SignInScreen';

export const accountScreens = { SignIn: SignInScreen };
