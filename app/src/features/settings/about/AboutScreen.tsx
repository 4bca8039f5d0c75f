import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Scale from 'lucide/dist/esm/icons/scale.mjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import manifest from '../../../../package.json';
import { Mark } from '../../unlock/Mark';
import { helpTopics, protectionTopics } from './topics';
import type { Topic } from './topics';

const rowOf = ({ title, text }: Topic): ReactNode => <Row key={title} title={title} detail={text} />;

export function AboutScreen(): ReactNode {
  const { version } = manifest;
  return (
    <Page title={t`About`}>
      <View style={styles.head}>
        <Mark />
        <Text color="muted" centered selectable>
          {t`Diary, version ${version}`}
        </Text>
      </View>
      <Group title={t`Good to know`}>{helpTopics().map(rowOf)}</Group>
      <Group title={t`Who is kept out`}>{protectionTopics().map(rowOf)}</Group>
      <Group>
        <Row icon={Scale} title={t`Licences`} onPress={() => router.navigate(routes.licences)} />
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({ head: { gap: space.sm } });
