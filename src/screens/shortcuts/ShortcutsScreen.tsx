import { FlatList, type ListRenderItemInfo } from 'react-native';
import { CommandTile } from '../../components/CommandTile';
import { StackHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { ListGroup, ListGroupItem } from '../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE, type ListRowProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { LIST_WINDOW_PROPS, useContentStyle } from '../../components/ScreenScrollView';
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
  const contentStyle = useContentStyle(true);
  const commands = useAppSelector(selectOrderedCommands);

  function renderRow({ item, index }: ListRenderItemInfo<Command>) {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === commands.length - 1}>
        <LinkRow
          tile={<CommandTile command={item} size={ROW_TILE_SIZE} />}
          title={item.title}
          link={buildCommandLink(item.id)}
        />
      </ListGroupItem>
    );
  }

  return (
    <Screen hasDock>
      <StackHeader title="Shortcuts" />
      <FlatList
        {...LIST_WINDOW_PROPS}
        data={commands}
        renderItem={renderRow}
        ListHeaderComponent={ListHeader}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
