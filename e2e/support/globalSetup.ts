export { signInDemoAccounts as default } from './demoAccounts';
