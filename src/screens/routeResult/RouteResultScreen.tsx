import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CommandTile } from '../../components/CommandTile';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { LOCATION_UNAVAILABLE_NOTE } from '../../constants/messages';
import type { Command } from '../../domain/model/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { selectCommandById, selectSceneById } from '../../store/configuration/selectors';
import type { ScreenProps } from '../../types/navigation';
import { describeFailure } from './describeFailure';
import { ResultAction } from './ResultAction';

const ILLUSTRATION_SIZE = 96;

function FailedTile({ command }: { command: Command }) {
  const styles = useStyles();
  return (
    <View>
      <CommandTile command={command} size={ILLUSTRATION_SIZE} />
      <View style={styles.alertBadge}>
        <Icon name="exclamation-thick" size={20} color="textOnAccent" />
      </View>
    </View>
  );
}

export function RouteResultScreen({ route }: ScreenProps<'RouteResult'>) {
  const { failure } = route.params;
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const targetFailure = 'commandId' in failure ? failure : undefined;
  const command = useAppSelector((state) => selectCommandById(state, targetFailure?.commandId));
  const scene = useAppSelector((state) => selectSceneById(state, targetFailure?.sceneId));
  const { icon, title, message } = describeFailure(failure, command, scene);

  return (
    <Screen tintColor={colors.warning}>
      <StatusView
        illustration={
          command ? (
            <FailedTile command={command} />
          ) : (
            <IconDisc icon={icon} tone="warning" size={ILLUSTRATION_SIZE} />
          )
        }
        title={title}
        message={message}
        actions={
          <>
            <ResultAction failure={failure} command={command} />
            <Button label="Close" variant="secondary" onPress={() => navigation.goBack()} />
          </>
        }
      >
        {command && (
          <View style={styles.link}>
            <AppText variant="secondary" weight="medium" color="textSecondary" numberOfLines={2}>
              {command.url}
            </AppText>
          </View>
        )}
        {'isLocationUnavailable' in failure && failure.isLocationUnavailable && (
          <Badge
            tone="warning"
            icon="map-marker-off"
            label={LOCATION_UNAVAILABLE_NOTE}
            style={styles.note}
          />
        )}
      </StatusView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  alertBadge: {
    position: 'absolute',
    right: -12,
    bottom: -12,
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 21,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.warning,
  },
  link: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
  note: { alignSelf: 'center' },
}));
