import '@/platform/intl/polyfills';
import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { CompiledMessage } from '@lingui/message-utils/compileMessage';

const compiled = new Map<string, CompiledMessage>();

// A message is parsed when it is first shown, so that launching parses none.
i18n.setMessagesCompiler((message) => {
  if (!compiled.has(message)) compiled.set(message, compileMessage(message));
  return compiled.get(message)!;
});
i18n.loadAndActivate({ locale: 'en', messages: {} });
