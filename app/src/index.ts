import '../global.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableOfflineStart } from '@/services/offlineStart';
import { App } from './App';

// On the web, sign-in ends in a pop-up of this same app, which only hands the code to its opener.
if (maybeCompleteAuthSession().type !== 'success') {
    registerRootComponent(App);
    enableOfflineStart();
}
