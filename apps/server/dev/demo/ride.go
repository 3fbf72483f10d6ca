package demo

import (
	"math"
	"math/rand/v2"
	"time"

	"spindrift/server/internal/catalog"
	"spindrift/server/internal/track"
)

const (
	metresPerDegree   = 111_320
	turnRateRad       = 0.35
	turnSpeedFraction = 0.5
	maxPreviewLength  = 1000
)

// ride is a simulated 1 Hz track with its statistics.
type ride struct {
	points []track.TrackPoint
	// turns holds the start and the position of each turn.
	turns     []track.TrackPoint
	distanceM float64
	maxSpeed  float64
	avgHR     int
}

// simulateRide tacks between the shore and open water, and works along the beach and back.
func simulateRide(random *rand.Rand, beach beach, style rideStyle, speedFactor float64, startedAt time.Time, duration time.Duration) ride {
	var result ride
	var seawardM, alongshoreM, speed, heading, targetHeading, heartRateSum float64
	heartRate, isOutbound, turnAtM := 105.0, true, style.reachM
	gustPhase := random.Float64() * 2 * math.Pi
	secondCount := int(duration.Seconds())

	for second := range secondCount {
		elapsed := float64(second)
		isTurning := (isOutbound && seawardM > turnAtM) || (!isOutbound && seawardM < turnAtM)
		if isTurning {
			isOutbound = !isOutbound
			// A heading of 0 points out to sea. The rider aims at a line that moves along the beach.
			targetM := 0.55 * style.reachM * math.Sin(2*math.Pi*elapsed/float64(secondCount))
			slant := max(-0.3, min(0.3, (targetM-alongshoreM)/style.reachM)) + 0.3*(random.Float64()-0.5)
			targetHeading, turnAtM = slant, style.reachM*(0.65+0.5*random.Float64())
			if !isOutbound {
				targetHeading, turnAtM = math.Pi-slant, style.reachM*(0.08+0.12*random.Float64())
			}
		}

		targetSpeed := style.inboundSpeed
		if isOutbound {
			targetSpeed = style.outboundSpeed
		}
		targetSpeed *= speedFactor * (1 + 0.18*math.Sin(elapsed/19+gustPhase) + 0.14*math.Sin(elapsed/310) + 0.04*random.NormFloat64())
		if math.Abs(targetHeading-heading) > turnRateRad {
			targetSpeed *= turnSpeedFraction
		}
		heading += max(-turnRateRad, min(turnRateRad, targetHeading+0.08*math.Sin(elapsed/13)-heading))
		speed += min(1.5, 0.3*(targetSpeed-speed))
		seawardM += speed * math.Cos(heading)
		alongshoreM += speed * math.Sin(heading)
		heartRate += 0.04*(112+3.5*speed+12*math.Sin(elapsed/170)-heartRate) + 0.4*random.NormFloat64()

		lat, lon := beach.offsetPosition(seawardM, alongshoreM)
		point := track.TrackPoint{
			T: float64(startedAt.UnixMilli() + int64(second)*1000), Lat: &lat, Lon: &lon,
			Speed: new(speed), AccuracyM: new(4.0), HR: new(math.Round(heartRate)),
		}
		result.points = append(result.points, point)
		if isTurning || second == 0 {
			result.turns = append(result.turns, point)
		}
		result.distanceM += speed
		result.maxSpeed = max(result.maxSpeed, speed)
		heartRateSum += heartRate
	}
	result.avgHR = int(math.Round(heartRateSum / float64(secondCount)))
	return result
}

// SimulateTrack returns a 1 Hz kite track off the home spot.
func SimulateTrack(startedAt time.Time, duration time.Duration) []track.TrackPoint {
	return simulateRide(rand.New(rand.NewPCG(1, 1)), beaches[0], styleBySport[catalog.Kite], 1, startedAt, duration).points
}

func (b beach) offsetPosition(seawardM, alongshoreM float64) (lat, lon float64) {
	sin, cos := math.Sincos(b.seawardDeg * math.Pi / 180)
	northM, eastM := seawardM*cos-alongshoreM*sin, seawardM*sin+alongshoreM*cos
	return b.Lat + northM/metresPerDegree, b.Lon + eastM/(metresPerDegree*math.Cos(b.Lat*math.Pi/180))
}

func (r ride) samplePoints(interval int) []track.TrackPoint {
	var points []track.TrackPoint
	for index := 0; index < len(r.points); index += interval {
		points = append(points, r.points[index])
	}
	return points
}

// encodePreview returns the turns as an encoded polyline with five decimal places.
func (r ride) encodePreview() string {
	const maxPointLength = 12
	var encoded []byte
	var previous [2]int
	for _, point := range r.turns {
		if len(encoded) > maxPreviewLength-maxPointLength {
			break
		}
		for axis, degrees := range []float64{*point.Lat, *point.Lon} {
			current := int(math.Round(degrees * 1e5))
			value := (current - previous[axis]) << 1
			if value < 0 {
				value = ^value
			}
			for ; value >= 0x20; value >>= 5 {
				encoded = append(encoded, byte(0x20|value&0x1f)+63)
			}
			encoded = append(encoded, byte(value)+63)
			previous[axis] = current
		}
	}
	return string(encoded)
}
