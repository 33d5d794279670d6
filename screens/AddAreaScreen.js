import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import ExportGuide from '../components/areas/ExportGuide'
import FooterButton from '../components/areas/FooterButton'
import ImportSummary from '../components/areas/ImportSummary'
import ProblemCard from '../components/areas/ProblemCard'
import EmptyState from '../components/controls/EmptyState'
import Page, { PageBody } from '../components/controls/Page'
import ProgressBar from '../components/controls/ProgressBar'
import { useAnnouncement } from '../components/controls/useAnnouncement'
import { showError } from '../state/Notices'
import { useAreaImport } from '../state/useAreaImport'
import { useCamera, useCameraActions } from '../state/useCamera'
import { useFormat } from '../state/useFormat'
import { MAX_FILE_MB } from '../utils/area/AreaFile'
import { bboxContains } from '../utils/geo/Bbox'
import { bboxAround } from '../utils/geo/Distance'

// openstreetmap.org exports at most 50,000 nodes, which a wider square of a city centre exceeds.
const EXPORT_SIDE_M = 800

const exportPageAt = ({ lat, lon }) =>
  `https://www.openstreetmap.org/export#map=17/${lat.toFixed(4)}/${lon.toFixed(4)}`

function Refusal({ reason, fileName }) {
  const { t } = useTranslation('areas')
  const cause = t(`refusal.${reason}.cause`, { maxMb: MAX_FILE_MB })
  useAnnouncement(cause)
  return <ProblemCard cause={cause} remedy={t(`refusal.${reason}.remedy`)} fileName={fileName} />
}

function Offer({ job, onChoose }) {
  const { t } = useTranslation('areas')
  const { camera } = useCamera()
  const format = useFormat()
  const openSite = () =>
    Linking.openURL(exportPageAt(camera)).catch(() => showError(t('guide.noBrowser')))

  return (
    <>
      <PageBody>
        {job.status === 'refused' && <Refusal reason={job.reason} fileName={job.fileName} />}
        <ExportGuide
          bbox={bboxAround(camera, EXPORT_SIDE_M / 2)}
          sideLength={format.length(EXPORT_SIDE_M)}
          onOpenSite={openSite}
        />
      </PageBody>
      <FooterButton icon='document-outline' label={t('chooseFile')} onPress={onChoose} />
    </>
  )
}

function Progress({ fileName, share, onCancel }) {
  const { t } = useTranslation('areas')
  return (
    <>
      <PageBody>
        <EmptyState icon='document-text-outline' message={t('reading')} detail={fileName}>
          <View className='self-stretch'>
            <ProgressBar label={t('reading')} share={share} />
          </View>
        </EmptyState>
      </PageBody>
      <FooterButton kind='secondary' label={t('common:cancel')} onPress={onCancel} />
    </>
  )
}

function Result({ job, onShow }) {
  const { t } = useTranslation('areas')
  const format = useFormat()
  useAnnouncement(t('summary.title'))
  return (
    <>
      <PageBody>
        <ImportSummary result={job} format={format} />
      </PageBody>
      <FooterButton icon='map-outline' label={t('showOnMap')} onPress={onShow} />
    </>
  )
}

export default function AddAreaScreen({ navigation }) {
  const { t } = useTranslation('areas')
  const { camera, isZoomedOut } = useCamera()
  const { flyTo } = useCameraActions()
  const { job, progress, start, cancel } = useAreaImport(goToArea)
  const isOffering = job.status === 'idle' || job.status === 'refused'

  /** The map stays where it is if it already shows the street that the file was made for. */
  function goToArea({ bbox, surveyedBbox, center }) {
    const isThere = !isZoomedOut && bboxContains(surveyedBbox ?? bbox, camera)
    if (!isThere) flyTo(center)
  }

  return (
    <Page title={t('add')} onBack={navigation.goBack}>
      {/* The key scrolls back to the top, where a new refusal shows. */}
      {isOffering && <Offer key={`${job.reason} ${job.fileName}`} job={job} onChoose={start} />}
      {job.status === 'working' && (
        <Progress fileName={job.fileName} share={progress} onCancel={cancel} />
      )}
      {job.status === 'added' && <Result job={job} onShow={() => navigation.popTo('Map')} />}
    </Page>
  )
}
