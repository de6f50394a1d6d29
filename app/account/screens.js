import SignIn from './SignIn';
import SignUp from './SignUp';
import Waiting from './Waiting';

export default [
    {name: 'SignIn', path: '', component: SignIn, roles: ['guest']},
    // A link to a task keeps its address, and so opens the task once its reader has signed in.
    {name: 'SignInForTask', path: 'tasks/:taskId', component: SignIn, roles: ['guest']},
    {name: 'SignUp', path: 'sign-up', component: SignUp, roles: ['guest']},
    {name: 'Waiting', path: '', component: Waiting, roles: ['waiting']},
];
