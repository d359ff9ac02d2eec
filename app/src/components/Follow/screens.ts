import { MyPositionScreen } from '../Position/MyPositionScreen';
import { FollowScreen } from './FollowScreen';

export const followScreens = { Follow: FollowScreen, MyPosition: MyPositionScreen };
