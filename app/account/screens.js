import SignIn from './SignIn';
import SignUp from './SignUp';
import Waiting from './Waiting';

export default [
    {name: 'SignIn', path: '', component: SignIn, roles: ['guest']},
    {name: 'SignUp', path: 'sign-up', component: SignUp, roles: ['guest']},
    {name: 'Waiting', path: '', component: Waiting, roles: ['waiting']},
];
