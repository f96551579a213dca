import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resources } from '../../../apps/mobile/src/i18n/resources';
import {
  type Account,
  type ApiPath,
  type DemoPropertyName,
  type DemoRole,
  failApiRequests,
  getDemoAccount,
  getDemoPropertyId,
  openAppAs,
  stallApiRequests,
  test,
  waitForApiRequest,
} from '../../support';
import { captureVariants, waitForScreen } from './capture';
import { LANGUAGES } from './variants';

interface SceneSetup {
  account: Account | null;
  propertyId?: string;
  /** Replaces the scene's `path`, for a route that holds the id of an arranged record. */
  path?: string;
}

export interface StepContext {
  page: Page;
  t: TFunction;
}

export interface Scene {
  /** The file name, unique across all specs. */
  name: string;
  /** The demo login. A scene with neither `role` nor `arrange` is signed out. */
  role?: DemoRole;
  /** The selected demo property; Maple House by default. */
  property?: DemoPropertyName | 'all';
  /** Creates the scene's own account and data, for an empty state or for steps that save. */
  arrange?: () => Promise<SceneSetup>;
  path?: string;
  /** Never answers this API path, and captures the skeletons. */
  loading?: ApiPath;
  /** Answers this API path with 503. */
  failing?: ApiPath;
  /** Disconnects after the screen has loaded and before the steps. */
  offline?: boolean;
  steps?: (context: StepContext) => Promise<unknown>;
}

async function arrangeScene({ arrange, role, property }: Scene): Promise<SceneSetup> {
  if (arrange) {
    return arrange();
  }
  if (!role) {
    return { account: null };
  }
  const propertyId = property === 'all' ? property : await getDemoPropertyId(property);
  return { account: getDemoAccount(role), propertyId };
}

/** Declares one test per scene and language. */
export function defineScenes(scenes: Scene[]): void {
  for (const scene of scenes) {
    for (const language of LANGUAGES) {
      test(`${scene.name} (${language})`, async ({ page }) => {
        const { account, propertyId, path = scene.path } = await arrangeScene(scene);
        if (scene.loading) {
          await stallApiRequests(page, scene.loading);
        }
        if (scene.failing) {
          await failApiRequests(page, scene.failing);
        }
        // Until the stalled request starts, a visible skeleton is that of the start-up screen.
        await Promise.all([
          scene.loading && waitForApiRequest(page, scene.loading),
          openAppAs(page, account, { path, propertyId, language }),
        ]);
        if (!scene.loading) {
          await waitForScreen(page);
        }
        if (scene.offline) {
          await page.context().setOffline(true);
        }

        const t = await createInstance().init({
          resources,
          lng: language,
          fallbackLng: 'en',
          interpolation: { escapeValue: false },
        });
        await scene.steps?.({ page, t });

        await waitForScreen(page, Boolean(scene.loading));
        await captureVariants(page, scene.name, language);
      });
    }
  }
}
