// Package track stores GPS and heart-rate tracks compactly.
//
// An encoded track is a format version byte followed by a DEFLATE stream of varints: the point
// count, then one column per field. A column holds, for each point, 0 for null or 1 plus the
// zigzag-encoded difference from the column's previous value.
package track

import (
	"bufio"
	"bytes"
	"compress/flate"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
)

// MaxPointCount is the size limit of a track.
const MaxPointCount = 100_000

const formatVersion = 1

// TrackPoint is one sample. Heart rate continues without a position.
type TrackPoint struct {
	T         float64  `json:"t" doc:"Rounded to 1 ms."`
	Lat       *float64 `json:"lat" minimum:"-90" maximum:"90" doc:"Rounded to 1e-6 degrees."`
	Lon       *float64 `json:"lon" minimum:"-180" maximum:"180" doc:"Rounded to 1e-6 degrees."`
	Speed     *float64 `json:"speed" minimum:"0" maximum:"10000" doc:"Unfiltered, rounded to 0.01 m/s."`
	AccuracyM *float64 `json:"accuracyM" minimum:"0" maximum:"100000000" doc:"Rounded to 0.1 m."`
	HR        *float64 `json:"hr" minimum:"0" maximum:"65535" doc:"Unfiltered, rounded to 1 bpm."`
}

// column describes one field, which is stored as an integer multiple of 1/scale.
type column struct {
	scale float64
	get   func(point *TrackPoint) *float64
	set   func(point *TrackPoint, value *float64)
}

var columns = []column{
	{1, func(p *TrackPoint) *float64 { return &p.T }, func(p *TrackPoint, v *float64) { p.T = *v }},
	{1e6, func(p *TrackPoint) *float64 { return p.Lat }, func(p *TrackPoint, v *float64) { p.Lat = v }},
	{1e6, func(p *TrackPoint) *float64 { return p.Lon }, func(p *TrackPoint, v *float64) { p.Lon = v }},
	{100, func(p *TrackPoint) *float64 { return p.Speed }, func(p *TrackPoint, v *float64) { p.Speed = v }},
	{10, func(p *TrackPoint) *float64 { return p.AccuracyM }, func(p *TrackPoint, v *float64) { p.AccuracyM = v }},
	{1, func(p *TrackPoint) *float64 { return p.HR }, func(p *TrackPoint, v *float64) { p.HR = v }},
}

// EncodePoints returns the stored form of points.
func EncodePoints(points []TrackPoint) ([]byte, error) {
	varints := binary.AppendUvarint(nil, uint64(len(points)))
	for _, field := range columns {
		var previous int64
		for index := range points {
			value := field.get(&points[index])
			if value == nil {
				varints = append(varints, 0)
				continue
			}
			current := int64(math.Round(*value * field.scale))
			varints = binary.AppendUvarint(varints, encodeZigzag(current-previous)+1)
			previous = current
		}
	}

	encoded := bytes.NewBuffer([]byte{formatVersion})
	writer, err := flate.NewWriter(encoded, flate.BestSpeed)
	if err != nil {
		return nil, fmt.Errorf("create compressor: %w", err)
	}
	_, err = writer.Write(varints)
	if err := errors.Join(err, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress track: %w", err)
	}
	return encoded.Bytes(), nil
}

// DecodePoints is the inverse of EncodePoints.
func DecodePoints(data []byte) ([]TrackPoint, error) {
	if len(data) == 0 || data[0] != formatVersion {
		return nil, fmt.Errorf("track data does not start with format version %d", formatVersion)
	}
	reader := bufio.NewReader(flate.NewReader(bytes.NewReader(data[1:])))
	pointCount, err := binary.ReadUvarint(reader)
	if err != nil {
		return nil, fmt.Errorf("read point count: %w", err)
	}
	if pointCount > MaxPointCount {
		return nil, fmt.Errorf("point count %d exceeds %d", pointCount, MaxPointCount)
	}

	points := make([]TrackPoint, pointCount)
	for _, field := range columns {
		values := make([]float64, pointCount)
		var current int64
		for index := range points {
			varint, err := binary.ReadUvarint(reader)
			if err != nil {
				return nil, fmt.Errorf("read point %d: %w", index, err)
			}
			if varint != 0 {
				current += decodeZigzag(varint - 1)
				values[index] = float64(current) / field.scale
				field.set(&points[index], &values[index])
			}
		}
	}
	return points, nil
}

//nolint:gosec // Zigzag encoding reinterprets the bits.
func encodeZigzag(value int64) uint64 { return uint64(value<<1) ^ uint64(value>>63) }

func decodeZigzag(value uint64) int64 { return int64(value>>1) ^ -int64(value&1) }
