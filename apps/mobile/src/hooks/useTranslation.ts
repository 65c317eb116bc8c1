import type { FlatNamespace, KeyPrefix, TFunction } from 'i18next';

import { i18n } from '../i18n/i18n';
import { useLocale } from './useLocale';

/** In a list, the first is the default, and a key names any other one as `namespace:key`. */
type Namespaces = FlatNamespace | readonly [FlatNamespace, ...FlatNamespace[]];
type Translate = (key: string, options?: { count?: number }) => string;

const translatorsById: Record<string, { t: Translate }> = {};

/** Translates only once each key that has no options, or only a `count`. */
function createTranslator(translateKey: Translate): { t: Translate } {
  const textsById: Record<string, string> = {};
  return {
    t: (key, options = {}) =>
      Object.keys(options).every((name) => name === 'count')
        ? (textsById[`${key}:${options.count}`] ??= translateKey(key, options))
        : translateKey(key, options),
  };
}

/**
 * Shares one `t` per language and namespace. The hook of react-i18next clones the i18next instance
 * and subscribes to it in every component, which is a tenth of the time that a screen takes to mount.
 */
export function useTranslation<
  const Names extends Namespaces = 'common',
  const Prefix extends KeyPrefix<Names> = undefined,
>(names?: Names, options?: { keyPrefix: Prefix }): { t: TFunction<Names, Prefix> } {
  const locale = useLocale();
  const namespace = (typeof names === 'string' ? names : names?.[0]) ?? 'common';
  const keyPrefix = options?.keyPrefix;
  const translator = (translatorsById[`${locale}:${namespace}:${String(keyPrefix)}`] ??=
    createTranslator(i18n.getFixedT(locale, namespace as never, keyPrefix as never) as Translate));
  return translator as unknown as { t: TFunction<Names, Prefix> };
}
