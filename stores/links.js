import * as share from '@/services/share';
import {showFailure} from './feedback';

export const openLink = (url) => share.openLink(url).catch(showFailure);
