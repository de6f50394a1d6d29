import channels from './channelRoutes.js';
import contacts from './contactRoutes.js';
import messages from './messageRoutes.js';

export default [...contacts, ...messages, ...channels];
