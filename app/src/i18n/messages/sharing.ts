import { defineMessages } from '../defineMessages';

export const sharing = defineMessages({ en: {}, fi: {}, sv: {} });
