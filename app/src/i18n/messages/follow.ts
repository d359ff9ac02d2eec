import { defineMessages } from '../defineMessages';

export const follow = defineMessages({ en: {}, fi: {}, sv: {} });
