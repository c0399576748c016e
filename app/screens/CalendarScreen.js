import { AgendaRow } from '../components/Calendar/AgendaRow';
import { Legend } from '../components/Calendar/Legend';
import { MonthGrid } from '../components/Calendar/MonthGrid';
import { TabHeader } from '../components/TabHeader';
import { List } from '../components/ui/List';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useCalendar } from '../hooks/useCalendar';
import { goToTab } from '../navigation/navigationRef';
import { longDay } from '../utils/format';
import { t } from '../utils/i18n';

const drawRow = ({ item }) => <AgendaRow kind={item.kind} record={item.record} />;
const kindOf = (row) => row.kind;

export function CalendarScreen() {
  const calendar = useCalendar();
  const { day, today, rows, selectDay } = calendar;
  const backToToday = { title: t('common.today'), onPress: () => selectDay(null) };
  const openProjects = { title: t('calendar.openProjects'), onPress: () => goToTab('Projects') };

  return (
    <Screen inTab header={<TabHeader title={t('common.tabs.Calendar')} />}>
      <List
        data={rows}
        renderItem={drawRow}
        getItemType={kindOf}
        ListHeaderComponent={
          <>
            <MonthGrid {...calendar} />
            <Legend />
            <SectionTitle
              title={longDay(day)}
              action={day !== today && backToToday}
              className="mt-1"
            />
          </>
        }
        ListEmptyComponent={
          <Notice icon="calendar" text={t('calendar.empty')} action={openProjects} />
        }
      />
    </Screen>
  );
}
