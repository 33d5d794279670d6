import Typography from '../controls/Typography'

export default function Wordmark() {
  return (
    <Typography variant='title'>
      Shade
      <Typography variant='title' tone='sun'>
        hour
      </Typography>
    </Typography>
  )
}
