import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createBrowserAdapters } from '@/dev/browser-adapters';
import { installEmptyScreen } from '@/dev/empty-screen';
import { isDesktopWindow, PhoneFrame } from '@/dev/phone-frame';
import { TestLoginMenu } from '@/dev/test-login-menu';

// A phone grows a multiline TextInput with its text, and a browser needs this rule to do so.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

installEmptyScreen();

const adapters = createBrowserAdapters();

function PreviewRoot() {
  return (
    <>
      <AppRoot adapters={adapters} />
      <TestLoginMenu adapters={adapters} />
    </>
  );
}

registerRootComponent(isDesktopWindow() ? PhoneFrame : PreviewRoot);
