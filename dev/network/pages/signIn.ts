import { avatarUrl } from '../pictures/urls';
import { LOGINS } from '../world/logins';
import type { World } from '../world/types';
import { getUser } from '../world/users';
import { page } from './layout';

export function signInPage(world: World) {
  const choices = Object.values(LOGINS).map(
    ({ label, handle, hint }) => `<button name="login" value="${handle}">
      <img src="${avatarUrl(world, getUser(world, handle), '200x200')}" alt="" width="52" height="52">
      <span><b>${label}</b><small>@${handle} · ${hint}</small></span>
    </button>`,
  );
  return page(
    'Choose a test login',
    `<p>This is not X. Everyone here is invented, and nothing you post leaves this computer.</p>
    <form method="post">${choices.join('')}<button class="cancel">Cancel</button></form>`,
  );
}
