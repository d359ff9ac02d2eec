import { ListScreen } from '../Lists/ListScreen';
import { ReviewScreen } from '../Reviews/ReviewScreen';
import { SignInScreen } from './SignInScreen';

export const accountScreens = {
    SignIn: SignInScreen,
    List: ListScreen,
    Review: ReviewScreen,
};
