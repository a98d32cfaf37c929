import { CommandTile } from '../../components/CommandTile';
import { GroupedList } from '../../components/GroupedList';
import { StackHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionFooter, SectionHeader } from '../../components/SectionHeader';
import { buildCommandLink, ROUTE_LINK } from '../../domain/links/deepLinks';
import type { Command } from '../../domain/model/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCopyText } from '../../hooks/useCopyText';
import { selectOrderedCommands } from '../../store/configuration/selectors';
import { runLink } from '../../store/routing/runTrigger';
import { SetupGuides } from './SetupGuides';

interface LinkRowProps extends ListRowProps {
  link: string;
  confirmation?: string;
}

function LinkRow({ link, confirmation = 'Link copied', ...rowProps }: LinkRowProps) {
  const copyText = useCopyText();
  return (
    <ListRow
      aria-label={`Copy link: ${rowProps.title}`}
      subtitle={link}
      subtitleLineCount={1}
      isTitleProminent
      {...rowProps}
      trailing={<Icon name="content-copy" size={20} color="accentText" />}
      onPress={() => copyText(link, confirmation)}
    />
  );
}

function ListHeader() {
  const dispatch = useAppDispatch();
  const hasCommands = useAppSelector((state) => selectOrderedCommands(state).length > 0);
  const commandLinkPrefix = buildCommandLink('');
  return (
    <>
      <ListGroup>
        <LinkRow icon="arrow-top-right" title="Open the best match" link={ROUTE_LINK} />
        <LinkRow
          icon="view-grid-outline"
          title="Open one command"
          link={commandLinkPrefix}
          confirmation="Format copied. Add a command’s id"
          subtitle={`${commandLinkPrefix}<id>`}
        />
        <ListRow
          icon="play-circle-outline"
          iconColor="accentText"
          title="Try the route link"
          titleColor="accentText"
          onPress={() => void dispatch(runLink(ROUTE_LINK))}
        />
      </ListGroup>
      <SectionFooter text="Siri, Spotlight and the Action Button already offer Go. So does a long press on Cuehop’s icon." />
      <SetupGuides />
      <SectionHeader title="Each command’s link" />
      {!hasCommands && (
        <ListGroup>
          <ListRow
            icon="link-variant"
            title="No commands yet"
            subtitle="Each command you add gets its own link here"
          />
        </ListGroup>
      )}
    </>
  );
}

export function ShortcutsScreen() {
  const commands = useAppSelector(selectOrderedCommands);

  function renderRow(command: Command) {
    return (
      <LinkRow
        tile={<CommandTile command={command} size={ROW_TILE_SIZE} />}
        title={command.title}
        link={buildCommandLink(command.id)}
      />
    );
  }

  return (
    <Screen hasDock>
      <StackHeader title="Shortcuts" />
      <GroupedList
        hasDock
        items={commands}
        renderRow={renderRow}
        ListHeaderComponent={ListHeader}
      />
    </Screen>
  );
}
