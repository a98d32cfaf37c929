import { useState } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { CommandTile } from '../../../components/CommandTile';
import { GridTile } from '../../../components/GridTile';
import { ModalHeader } from '../../../components/Headers';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow, ROW_TILE_SIZE } from '../../../components/ListRow';
import { NoResultsState } from '../../../components/NoResultsState';
import { KEYBOARD_SCROLL_PROPS, useContentStyle } from '../../../components/ScreenScrollView';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import type { CatalogApp, CatalogCategory, CommandTemplate } from '../../../constants/appCatalog';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useInstalledAppsCheck } from '../../../hooks/useInstalledAppsCheck';
import { selectIsInstalledByScheme } from '../../../store/device/installedAppsSlice';
import { filterByQuery } from '../../../utils/filterByQuery';
import { joinDetails } from '../../../utils/formatText';
import { NotInstalledBadge } from '../CommandBadges';
import { LINK_BUILDERS, type LinkBuilder } from './linkBuilders';
import { searchCatalog } from './searchCatalog';

interface CatalogListProps {
  initialQuery: string;
  onPickTemplate: (template?: CommandTemplate) => void;
  onPickBuilder: (builder: LinkBuilder) => void;
}

export function CatalogList({ initialQuery, onPickTemplate, onPickBuilder }: CatalogListProps) {
  const contentStyle = useContentStyle(false);
  const [query, setQuery] = useState(initialQuery);
  const { installedApps, categories } = searchCatalog(
    query,
    useAppSelector(selectIsInstalledByScheme),
  );
  const isSearching = query.trim() !== '';
  const hasApps = installedApps.length > 0 || categories.length > 0;
  const matchingBuilders = filterByQuery(
    LINK_BUILDERS,
    query,
    ({ title, keywords }) => `${title} ${keywords}`,
  );
  const hasResults = hasApps || matchingBuilders.length > 0;
  useInstalledAppsCheck();

  function pickApp({ title, url, icon, color }: CatalogApp) {
    onPickTemplate({ title, url, icon, color });
  }

  function renderCategory({ item }: ListRenderItemInfo<CatalogCategory>) {
    return (
      <>
        <SectionHeader title={item.title} />
        <ListGroup>
          {item.apps.map((app) => (
            <ListRow
              key={app.url}
              tile={<CommandTile command={app} size={ROW_TILE_SIZE} />}
              title={app.title}
              isTitleProminent
              badge={<NotInstalledBadge url={app.url} />}
              subtitle={joinDetails(app.chineseName, app.url)}
              subtitleLineCount={1}
              hasChevron
              onPress={() => pickApp(app)}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  const installedSection = installedApps.length > 0 && (
    <>
      <SectionHeader
        title="On this iPhone"
        action={{ label: 'Use a link instead', onPress: () => onPickTemplate() }}
      />
      <View style={styles.grid}>
        {installedApps.map((app) => (
          <GridTile key={app.url} command={app} labelLineCount={2} onPress={() => pickApp(app)} />
        ))}
      </View>
    </>
  );

  const builderSection = (
    <>
      {!hasResults && (
        <NoResultsState
          query={query}
          message="A shortcut can open any app, or you can paste its link."
        />
      )}
      <SectionHeader title="Something else" />
      <ListGroup>
        {(hasResults ? matchingBuilders : LINK_BUILDERS).map((builder) => (
          <ListRow
            key={builder.title}
            icon={builder.icon}
            title={builder.title}
            subtitle={builder.subtitle}
            hasChevron
            onPress={() => onPickBuilder(builder)}
          />
        ))}
        <ListRow
          icon="link-variant"
          title="Type or paste a link"
          hasChevron
          onPress={() => onPickTemplate()}
        />
      </ListGroup>
    </>
  );

  return (
    <>
      <ModalHeader title="Choose an app" subtitle="Its link is filled in for you" />
      <SearchField
        placeholder="Search apps and actions"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        {...KEYBOARD_SCROLL_PROPS}
        data={categories}
        keyExtractor={(category) => category.title}
        renderItem={renderCategory}
        initialNumToRender={2}
        ListHeaderComponent={
          <>
            {installedSection}
            {!isSearching && builderSection}
          </>
        }
        ListFooterComponent={isSearching ? builderSection : null}
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -12 },
});
