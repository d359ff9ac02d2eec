import { creditsScreens } from '../Credits/screens';
import { ListScreen } from '../Lists/ListScreen';
import { photoScreens } from '../Photos/screens';
import { ReviewScreen } from '../Reviews/ReviewScreen';
import { SignInScreen } from './SignInScreen';

export const accountScreens = {
    SignIn: SignInScreen,
    List: ListScreen,
    Review: ReviewScreen,
    ...photoScreens,
    ...creditsScreens,
};
